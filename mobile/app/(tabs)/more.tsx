import { SignOutRow } from '@/components/accounts/sign-out-row';
import { MoreRows } from '@/components/shell/more-rows';
import { TabScreen } from '@/components/shell/tab-screen';

export default function More() {
  return (
    <TabScreen title="More">
      <MoreRows />
      <SignOutRow />
    </TabScreen>
  );
}
