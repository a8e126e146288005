import {
  firstCellAffecting,
  groupByPerson,
  summariser,
  type Company,
  type Period,
} from '@tallyshift/core';
import type { Db } from '../database/connect';
import type { Selection } from '../database/selection';
import { readPeople } from '../team/queries';
import { readCells } from './cells';
import { readTypes } from './types';

/** Of each person with a cell in the period, by name. */
export async function readSummaries(snapshot: Db, company: Company, selection: Selection & Period) {
  const cells = await readCells(snapshot, {
    ...selection,
    from: firstCellAffecting(company, selection.from),
  });
  const people = await readPeople(
    snapshot,
    company.id,
    cells.filter((cell) => cell.date >= selection.from),
  );
  const summarise = summariser(await readTypes(snapshot, company.id), company, selection.from);
  const cellsOf = groupByPerson(cells);
  return [...people.values()].map((person) => summarise(person, cellsOf.get(person.id) ?? []));
}
