import { useState } from 'react';
import { Button, ConfirmationSheet, FailureNotice, Notice, Row, RowGroup } from '@/components/ui';
import { useTypeRetirement } from '@/hooks/use-type-forms';
import type { ShownType } from '@/lib/schedule/type-looks';

/** Deletes a type after a question, or restores one that was archived. */
export function RetireType({ type }: { type: ShownType }) {
  const { remove, restore } = useTypeRetirement(type);
  const [asked, setAsked] = useState(false);
  const close = () => setAsked(false);
  if (type.archived) {
    return (
      <>
        <FailureNotice error={restore.error} onRetry={restore.mutate} />
        <Notice
          tone="neutral"
          icon="archive"
          title="Archived"
          detail="It cannot be assigned."
          action={
            <Button label="Restore" compact busy={restore.isPending} onPress={restore.mutate} />
          }
        />
      </>
    );
  }
  return (
    <>
      <RowGroup>
        <Row icon="delete" label="Delete this type" tone="danger" onPress={() => setAsked(true)} />
      </RowGroup>
      <ConfirmationSheet
        open={asked}
        title={`Delete ${type.name}?`}
        message="If it is in use it is archived instead, and the days that have it keep it."
        confirmLabel="Delete"
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(undefined, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}
