import type { EntryWithPlan } from '@tallyshift/core';
import type { ReactNode } from 'react';
import { BlankState, Loaded, Screen, type ScreenOptions } from '@/components/ui';
import { useEntryToEdit } from '@/hooks/use-entries';

interface Props extends Pick<ScreenOptions, 'title' | 'back'> {
  id: string;
  children: (entry: EntryWithPlan) => ReactNode;
}

/** The screen of a form that starts from an entry. */
export function StoredEntry({ id, children, ...screen }: Props) {
  const query = useEntryToEdit(id);
  const deleted = (
    <BlankState icon="delete" title="This entry was deleted" line="Go back to see its history." />
  );
  return (
    <Screen subtitle={query.data?.staffName} {...screen}>
      <Loaded query={query}>{(entry) => (entry ? children(entry) : deleted)}</Loaded>
    </Screen>
  );
}
