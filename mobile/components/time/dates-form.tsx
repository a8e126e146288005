import { invalidInput, periodQuery, type Period } from '@tallyshift/core';
import { useState } from 'react';
import { Button, DateField } from '@/components/ui';

export function DatesForm({
  first,
  onChoose,
}: {
  first: Period;
  onChoose: (period: Period) => void;
}) {
  const [from, setFrom] = useState(first.from);
  const [to, setTo] = useState(first.to);
  const [tried, setTried] = useState(false);
  const { data, error } = periodQuery.safeParse({ from, to });
  const errors = tried && error ? invalidInput(error.issues).fields : undefined;
  return (
    <>
      <DateField label="First day" value={from} onChange={setFrom} error={errors?.from} />
      <DateField label="Last day" value={to} onChange={setTo} error={errors?.to} />
      <Button label="Show period" onPress={() => (data ? onChoose(data) : setTried(true))} />
    </>
  );
}
