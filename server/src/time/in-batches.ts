import { groupByPerson } from '@tallyshift/core';

const ROWS_PER_READ = 500;

interface EntryCount {
  staffId: string;
  entryCount: number;
}

function* inBatches<Someone extends EntryCount>(people: Someone[]) {
  let batch: Someone[] = [];
  let rows = 0;
  for (const person of people) {
    batch.push(person);
    rows += person.entryCount;
    if (rows < ROWS_PER_READ && person !== people.at(-1)) continue;
    yield batch;
    batch = [];
    rows = 0;
  }
}

/** Each person in turn with their entries, of which only some hundreds are read at a time. */
export async function* withEntries<Someone extends EntryCount, Row extends { staffId: string }>(
  people: Someone[],
  read: (staffIds: string[]) => Promise<Row[]>,
) {
  for (const batch of inBatches(people)) {
    const entriesOf = groupByPerson(await read(batch.map(({ staffId }) => staffId)));
    yield* batch.map((person) => ({ ...person, entries: entriesOf.get(person.staffId) ?? [] }));
  }
}
