import { useRef } from 'react';
import { HomeTabs } from '@/components/shell/home-tabs';
import { TabExitContext, type TabExit } from '@/hooks/use-tab-exit';

export default function TabShell() {
  const exit = useRef<TabExit>(null);
  return (
    <TabExitContext value={exit}>
      <HomeTabs />
    </TabExitContext>
  );
}
