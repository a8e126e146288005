import { USUAL_TERMS } from '@tallyshift/core';
import { Row, RowGroup, StatusPill } from '@/components/ui';
import { showCount, showNumber } from '@/lib/display';

const NEEDED = <StatusPill label="Needed" tone="accent" />;

export const FileGuide = () => (
  <RowGroup
    caption="Columns"
    footnote="One person a row, under these headings in any order. You see who is in the file before anyone is added."
  >
    <Row icon="person" label="Name" detail="Such as Ana Silva" trailing={NEEDED} />
    <Row icon="payments" label="Rate" detail="By the hour: 18.50 or 18,50" trailing={NEEDED} />
    <Row
      icon="schedule"
      label="Daily norm"
      detail={`${showCount(USUAL_TERMS.dailyNormHours, 'hour')} if left out`}
    />
    <Row
      icon="more-time"
      label="Overtime multiplier"
      detail={`${showNumber(USUAL_TERMS.overtimeMultiplier)} if left out`}
    />
  </RowGroup>
);
