import type { Staff } from '@tallyshift/core';
import { QuestionRow, RowGroup } from '@/components/ui';
import { usePersonActions } from '@/hooks/use-person-actions';

export function PartingRows({ person }: { person: Staff }) {
  const { unlink, archive } = usePersonActions(person);
  if (person.isOwner || person.status === 'archived') return null;
  return (
    <RowGroup>
      {person.status === 'linked' && (
        <QuestionRow
          icon="link-off"
          label="Unlink account"
          tone="accent"
          question={{
            title: `Unlink ${person.name}?`,
            message:
              'Their account loses access, and its phone can no longer clock in. The hours stay, and you can invite them again.',
            confirmLabel: 'Unlink',
          }}
          write={unlink}
          done="Account unlinked"
        />
      )}
      <QuestionRow
        icon="archive"
        label="Archive employee"
        tone="danger"
        question={{
          title: `Archive ${person.name}?`,
          message:
            'They lose access at once. Their history stays in reports, and you can restore them later.',
          confirmLabel: 'Archive',
        }}
        write={archive}
        done="Moved to the archive"
      />
    </RowGroup>
  );
}
