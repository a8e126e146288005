import { Redirect, router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AlertKeeper } from '@/components/notifications/alert-keeper';
import { BlankState, Loaded, PageTitle, Screen } from '@/components/ui';
import { StandingContext, useStanding, useStandingQuery } from '@/hooks/use-standing';
import { managingTabFor, mayOpen, routesByStage } from '@/lib/route-access';

interface Guarded {
  route: { name: string };
  children: ReactNode;
}

export const GO_HOME = { label: 'Go to Home', onPress: () => router.replace('/') };

function Guard({ route, children }: Guarded) {
  const standing = useStanding();
  if (mayOpen(standing, route.name)) return children;
  const managingTab = managingTabFor(standing, route.name);
  if (managingTab) return <Redirect href={`/${managingTab}`} />;
  return (
    <Screen>
      <PageTitle title="No access" />
      <BlankState
        icon="lock"
        title="No access"
        line="Your permissions do not include this screen."
        action={GO_HOME}
      />
    </Screen>
  );
}

/** Every navigator's `screenLayout`: a screen outside the user's permissions is never mounted. */
export const guardScreen = ({ route, children }: Guarded) => (
  <Guard route={route}>{children}</Guard>
);

/** The root stack. It holds only the routes of the current stage, so Back and links cannot leave it. */
export function GuardedStack() {
  const query = useStandingQuery();
  const standing = query.data;
  if (!standing) {
    return (
      <Screen>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <StandingContext value={standing}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        {routesByStage.map(({ name, stage }) => (
          <Stack.Protected key={name} guard={stage === standing.stage}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
      <AlertKeeper />
    </StandingContext>
  );
}
