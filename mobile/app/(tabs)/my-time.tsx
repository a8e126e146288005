import { TabScreen } from '@/components/shell/tab-screen';
import { OwnTime } from '@/components/time/own-time';

export default function MyTimeTab() {
  return (
    <TabScreen title="My Time" scroll={false}>
      <OwnTime />
    </TabScreen>
  );
}
