import { MINUTE, shiftMinutes } from '@tallyshift/core';
import { router } from 'expo-router';
import { BlankState, Row, RowGroup } from '@/components/ui';
import { useMember } from '@/hooks/use-standing';
import { showCount, showDuration } from '@/lib/display';
import type { ShownType, ShownTypes } from '@/lib/schedule/type-looks';
import { showShiftTimes } from '@/lib/schedule/type-words';
import { NoShiftsYet } from './no-shifts-yet';
import { TypeMark } from './type-mark';

function TypeRow({ type }: { type: ShownType }) {
  const { leave } = useMember().company.modules;
  const facts =
    type.kind === 'shift'
      ? [showShiftTimes(type), showDuration((shiftMinutes(type) - type.unpaidBreakMin) * MINUTE)]
      : [
          type.paid ? 'Paid' : 'Unpaid',
          leave && type.yearlyDays !== null && `${showCount(type.yearlyDays, 'day')} a year`,
        ];
  return (
    <Row
      leading={<TypeMark type={type} size={36} />}
      label={type.name}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => router.push({ pathname: `/${type.kind}-type`, params: { id: type.id } })}
    />
  );
}

export function TypeLists({ types, kind }: { types: ShownTypes; kind: ShownType['kind'] }) {
  const all: ShownType[] = types[`${kind}s`];
  const rows = (archived: boolean) =>
    all
      .filter((type) => type.archived === archived)
      .map((type) => <TypeRow key={type.id} type={type} />);
  const [inUse, archived] = [rows(false), rows(true)];
  const blank =
    kind === 'shift' ? (
      <NoShiftsYet />
    ) : (
      <BlankState
        icon="beach-access"
        title="No day-off types"
        line="Add one, such as Vacation, with the orange button."
      />
    );
  return (
    <>
      {inUse.length > 0 ? <RowGroup>{inUse}</RowGroup> : blank}
      {archived.length > 0 && (
        <RowGroup
          caption="Archived"
          footnote="These stay on the days that have them, and cannot be assigned."
        >
          {archived}
        </RowGroup>
      )}
    </>
  );
}
