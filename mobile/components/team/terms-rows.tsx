import { LIMITS, termsOn, type Staff } from '@tallyshift/core';
import { router } from 'expo-router';
import { Row, RowGroup, StatusPill, Totals } from '@/components/ui';
import { useToday } from '@/hooks/use-now';
import { useMember } from '@/hooks/use-standing';
import { showDate, showHours, showMoney, showNumber } from '@/lib/display';
import { describeTerms } from '@/lib/staff-words';

/** Today's terms, and all dated terms once there is more than one set. */
export function TermsRows({ person: { id, terms: history } }: { person: Staff }) {
  const { currency } = useMember().company;
  const today = useToday();
  if (!history) return null;
  const current = termsOn(history, today);
  return (
    <>
      <Totals
        items={[
          { label: 'Hourly rate', value: showMoney(current.hourlyRate, currency) },
          { label: 'Daily norm', value: showHours(current.dailyNormHours) },
          { label: 'Overtime', value: `×${showNumber(current.overtimeMultiplier)}` },
        ]}
      />
      {history.length > 1 && (
        <RowGroup caption="Pay history">
          {[...history].reverse().map(({ from, ...terms }) => (
            <Row
              key={from}
              label={from === LIMITS.firstDate ? 'From the beginning' : `From ${showDate(from)}`}
              detail={describeTerms(terms, currency)}
              trailing={
                <>
                  {from > today && <StatusPill label="Planned" tone="accent" />}
                  {from === current.from && <StatusPill label="Now" tone="success" />}
                </>
              }
              onPress={() => router.push({ pathname: '/person/[id]/edit', params: { id, from } })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
