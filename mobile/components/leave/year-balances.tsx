import { LIMITS, yearOf } from '@tallyshift/core';
import { useState } from 'react';
import { TypeMark } from '@/components/schedule-types/type-mark';
import { FailureNotice, LoadingCards, Row, RowGroup, Stepper } from '@/components/ui';
import { useBalances } from '@/hooks/use-leave';
import { useToday } from '@/hooks/use-now';
import { useScheduleTypes } from '@/hooks/use-schedule';
import { useMember } from '@/hooks/use-standing';
import { withTypes } from '@/lib/leave/away-rows';
import { describeTally } from '@/lib/leave/leave-words';
import { AllowancesSheet } from './allowances-sheet';
import { BalanceCard } from './balance-card';

function Balances({ staffId, year }: { staffId: string; year: number }) {
  const { isOwner } = useMember().staff;
  const [editing, setEditing] = useState(false);
  const stored = useBalances(year, staffId);
  const types = useScheduleTypes();
  if (!stored.data || !types.data) {
    const { error, refetch } = stored.data ? types : stored;
    return error ? <FailureNotice error={error} onRetry={refetch} /> : <LoadingCards count={1} />;
  }

  const balances = withTypes(stored.data, types.data.offs);
  const unlimited = balances.filter(({ allowance }) => allowance === null);
  return (
    <>
      {balances
        .filter(({ allowance }) => allowance !== null)
        .map((balance) => (
          <BalanceCard key={balance.offTypeId} balance={balance} />
        ))}
      {(unlimited.length > 0 || balances.length === 0 || isOwner) && (
        <RowGroup>
          {balances.length === 0 && (
            <Row icon="event" label={`No leave taken or planned in ${year}`} />
          )}
          {unlimited.map(({ type, ...tally }) => (
            <Row
              key={type.id}
              leading={<TypeMark type={type} />}
              label={type.name}
              value={describeTally(tally)}
            />
          ))}
          {isOwner && (
            <Row
              icon="tune"
              tone="accent"
              label="Set allowances"
              onPress={() => setEditing(true)}
            />
          )}
        </RowGroup>
      )}
      {editing && (
        <AllowancesSheet
          {...{ staffId, year, balances }}
          types={types.data.offs.filter(({ archived }) => !archived)}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

/** A person's days of each type, one year at a time. */
export function YearBalances({ staffId }: { staffId: string }) {
  const [year, setYear] = useState(yearOf(useToday()));
  return (
    <>
      <Stepper
        unit="year"
        title={String(year)}
        onBack={year > yearOf(LIMITS.firstDate) ? () => setYear(year - 1) : undefined}
        onForward={year < yearOf(LIMITS.lastDate) ? () => setYear(year + 1) : undefined}
      />
      <Balances staffId={staffId} year={year} />
    </>
  );
}
