import { datesIn, weekAround, weekdayOf, type CellChange } from '@tallyshift/core';
import { SHIFTS } from './cast';
import { FIRST_DAY, type Story } from './story';

/** Far enough to reach into next month from any day. */
const PLANNED_AHEAD = 31;
const MONDAY = 1;

export function scheduleChapter({ staff, day, on, phoneOf }: Story) {
  const { api } = phoneOf('Priya');
  const dates = datesIn({ from: day(FIRST_DAY), to: weekAround(day(PLANNED_AHEAD), MONDAY).to });

  on(FIRST_DAY - 1, '10:00', async () => {
    const cells: CellChange[] = [];
    for (const [name, times] of Object.entries(SHIFTS)) {
      const { id: typeId } = await api.createShiftType({ name, ...times });
      for (const { id: staffId, workDays } of staff.filter(({ shift }) => shift === name)) {
        const worked = dates.filter((date) => workDays.includes(weekdayOf(date)));
        cells.push(...worked.map((date) => ({ staffId, date, kind: 'shift' as const, typeId })));
      }
    }
    await api.saveCells({ cells });
  });
}
