import { OwnTime } from '@/components/time/own-time';
import { Screen } from '@/components/ui';

/** My Time for those whose tab manages everyone's. */
export default function MyHoursPage() {
  return (
    <Screen title="My Time" back="/" scroll={false}>
      <OwnTime />
    </Screen>
  );
}
