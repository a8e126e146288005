import type { Staff } from '@tallyshift/core';
import { useState } from 'react';
import { ConfirmationSheet, Row, RowGroup, showBanner } from '@/components/ui';
import { usePersonActions } from '@/hooks/use-person-actions';

const QUESTIONS = {
  unlink: {
    verb: 'Unlink',
    message:
      'Their account loses access, and its phone can no longer clock in. The hours stay, and you can invite them again.',
    done: 'Account unlinked',
  },
  archive: {
    verb: 'Archive',
    message:
      'They lose access at once. Their history stays in reports, and you can restore them later.',
    done: 'Moved to the archive',
  },
};

/** Unlinking and archiving, each after a question. */
export function PartingRows({ person }: { person: Staff }) {
  const actions = usePersonActions(person);
  const [asked, setAsked] = useState<keyof typeof QUESTIONS>();

  function question(name: keyof typeof QUESTIONS) {
    const { verb, message, done } = QUESTIONS[name];
    const { mutate, reset, isPending, error } = actions[name];
    const close = () => {
      reset();
      setAsked(undefined);
    };
    const onSuccess = () => {
      close();
      showBanner(done);
    };
    return (
      <ConfirmationSheet
        open
        title={`${verb} ${person.name}?`}
        message={message}
        confirmLabel={verb}
        busy={isPending}
        error={error}
        onConfirm={() => mutate(undefined, { onSuccess })}
        onClose={close}
      />
    );
  }

  return (
    <>
      {!person.isOwner && person.status !== 'archived' && (
        <RowGroup>
          {person.status === 'linked' && (
            <Row
              icon="link-off"
              label="Unlink account"
              tone="accent"
              onPress={() => setAsked('unlink')}
            />
          )}
          <Row
            icon="archive"
            label="Archive employee"
            tone="danger"
            onPress={() => setAsked('archive')}
          />
        </RowGroup>
      )}
      {asked && question(asked)}
    </>
  );
}
