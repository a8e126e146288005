import { useState } from 'react';
import { Button, FailureNotice, Row, RowGroup, Sheet, Text, TextField } from '@/components/ui';
import { useEntryDeletion } from '@/hooks/use-entry-form';
import { openEntryEditor } from '@/lib/time/entry-routes';

export function EntryActions({ id }: { id: string }) {
  const [deleting, setDeleting] = useState(false);
  const form = useEntryDeletion(id);
  const close = () => setDeleting(false);
  return (
    <>
      <RowGroup>
        <Row icon="edit" tone="accent" label="Edit entry" onPress={() => openEntryEditor({ id })} />
        <Row icon="delete" tone="danger" label="Delete entry" onPress={() => setDeleting(true)} />
      </RowGroup>
      <Sheet open={deleting} title="Delete this entry?" onClose={close}>
        <Text color="muted">
          Its hours leave every report. Its history stays, under Deleted entries.
        </Text>
        <TextField label="Reason" {...form.field('editReason')} />
        <FailureNotice error={form.failure} onRetry={form.submit} />
        <Button label="Delete" variant="danger" busy={form.saving} onPress={form.submit} />
        <Button label="Cancel" variant="secondary" onPress={close} />
      </Sheet>
    </>
  );
}
