import { router } from 'expo-router';
import { useState } from 'react';
import { GraveStepSheet } from '@/components/own-account/grave-step-sheet';
import { Row, RowGroup, Screen } from '@/components/ui';
import { useCompanySteps } from '@/hooks/use-ownership';
import { useMember } from '@/hooks/use-standing';

export default function Ownership() {
  const { name } = useMember().company;
  const steps = useCompanySteps();
  const [asking, setAsking] = useState<keyof typeof steps>();
  const sheetFor = (step: keyof typeof steps) => ({
    step: steps[step],
    open: asking === step,
    onClose: () => setAsking(undefined),
  });
  return (
    <Screen title="Ownership and data" subtitle={name} back="/more">
      <RowGroup>
        <Row
          icon="swap-horiz"
          label="Hand over the company"
          detail="Make someone else the owner"
          onPress={() => router.push('/hand-over')}
        />
        <Row
          icon="download"
          label="Download all data"
          detail="Every record, in one zip file"
          onPress={() => setAsking('download')}
        />
      </RowGroup>
      <RowGroup footnote="The law may oblige you to keep time records for years, so download them first.">
        <Row
          icon="delete-forever"
          label="Delete the company"
          tone="danger"
          onPress={() => setAsking('erase')}
        />
      </RowGroup>
      <GraveStepSheet
        {...sheetFor('download')}
        title="Download all data"
        message="The file holds everyone’s hours, pay and leave, so keep it somewhere safe."
        confirmLabel="Download"
        variant="primary"
      />
      <GraveStepSheet
        {...sheetFor('erase')}
        title={`Delete ${name}?`}
        message="All staff records, time entries, schedules and leave are erased for everyone, and the recorders stop. People keep their accounts. This cannot be undone."
        confirmLabel="Delete everything"
      />
    </Screen>
  );
}
