import { GuardedStack } from '@/components/shell/guard';
import { LookProvider } from '@/components/shell/look-provider';
import { BannerHost } from '@/components/ui';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

export default function Shell() {
  return (
    <LookProvider>
      <GuardedStack />
      <BannerHost />
    </LookProvider>
  );
}
