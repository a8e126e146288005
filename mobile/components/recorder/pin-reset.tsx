import { pinInput } from '@tallyshift/core';
import { useState } from 'react';
import { FormEnd, Row, RowGroup, Sheet, showBanner, Text } from '@/components/ui';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useServices } from '@/hooks/use-services';
import { PinField } from './pin-field';

function NewPinSheet({ onClose }: { onClose: () => void }) {
  const { api } = useServices();
  const form = useSavingForm({
    schema: pinInput,
    defaults: { pin: '' },
    save: (body) => api.resetRecorderPin({ body }),
    onSaved() {
      onClose();
      showBanner('PIN changed');
    },
  });
  return (
    <Sheet open title="Reset PIN" onClose={onClose}>
      <Text color="muted">
        New recorders are set up with this PIN. One that is already running keeps its own.
      </Text>
      <PinField
        label="New PIN"
        autoFocus
        secureTextEntry={false}
        onSubmitEditing={form.submit}
        {...form.field('pin')}
      />
      <FormEnd form={form} label="Save PIN" guarded={false} />
    </Sheet>
  );
}

export function PinReset() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RowGroup
        caption="PIN"
        footnote="If the PIN of a running recorder is forgotten, revoke it and set it up again."
      >
        <Row label="Reset PIN" icon="lock-reset" tone="accent" onPress={() => setOpen(true)} />
      </RowGroup>
      {open && <NewPinSheet onClose={() => setOpen(false)} />}
    </>
  );
}
