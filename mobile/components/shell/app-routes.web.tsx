import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import { qrChunk } from '@/components/clock/qr-chunk';
import { Loaded, Screen } from '@/components/ui';
import { useChunk, useChunkAtHand } from '@/hooks/use-chunk';
import { useServices } from '@/hooks/use-services';
import { defineChunk } from '@/lib/chunk';
import { routeFiles } from '@/lib/route-access';

// The page brings the routes that people start on, and one chunk brings the others. With a chunk
// for each route, Expo would put whatever any two of them share into the first load.
const firstRoutes = require.context(
  '../../app',
  true,
  /^\.\/(\(tabs\)\/)?(_layout|index|sign-in|my-time|time|team)\.tsx$/,
);
const laterRoutes = defineChunk(() => import('./every-route'));

function LaterRoute({ file }: { file: string }) {
  const chunk = useChunk(laterRoutes);
  const route = chunk.data?.everyRoute<{ default: ComponentType }>(file);
  if (route) return <route.default />;
  return (
    <Screen back={file.includes('(tabs)') ? undefined : '/'}>
      <Loaded query={chunk}>{() => null}</Loaded>
    </Screen>
  );
}

const routes = Object.assign(
  (file: string) =>
    firstRoutes.keys().includes(file)
      ? firstRoutes(file)
      : { default: () => <LaterRoute file={file} /> },
  firstRoutes,
  { keys: () => routeFiles },
);

export function AppRoutes() {
  // Whoever is signed in can then open everything offline, and after the server's next upgrade.
  const kind = useStore(useServices().signIn, ({ credential }) => credential?.kind);
  useChunkAtHand(qrChunk, kind === 'user');
  useChunkAtHand(laterRoutes, kind !== undefined);
  return <ExpoRoot context={routes} />;
}
