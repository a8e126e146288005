import { GuardedStack } from '@/components/shell/guard';
import { LookProvider } from '@/components/shell/look-provider';
import { BannerHost } from '@/components/ui';

export default function Shell() {
  return (
    <LookProvider>
      <GuardedStack />
      <BannerHost />
    </LookProvider>
  );
}
