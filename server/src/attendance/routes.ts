import { randomUUID } from 'node:crypto';
import {
  addDays,
  fillShifts,
  found,
  groupByPerson,
  instantAt,
  isLeave,
  localDate,
  presenceOf,
  timeScope,
  type attendanceEndpoints,
} from '@tallyshift/core';
import { inSnapshot } from '../database/connect';
import type { Routes } from '../http/routes';
import { readDaysAway } from '../leave/queries';
import { readOffTypes } from '../schedule/types';
import { readPeople } from '../team/queries';
import { selectFor } from '../team/select-for';
import { correcting } from '../time/correcting';
import { readEntry } from '../time/entry-rows';
import { selectEntries } from '../time/queries';
import { loadSheet, storeUpdate } from '../time/timesheets';
import { readPlanned, readShifts } from './queries';

export const attendanceRoutes: Routes<typeof attendanceEndpoints> = {
  getToday: ({ db, caller: { company }, now }) =>
    inSnapshot(db, async (snapshot) => {
      const date = localDate(now, company.timeZone);
      const since = (days: number) => ({
        companyId: company.id,
        from: addDays(date, -days),
        to: date,
      });
      const shiftsOf = await readShifts(snapshot, company, since(1));
      const entriesOf = groupByPerson(
        (await selectEntries(snapshot, since(2)).orderBy('e.starts_at').execute()).map(readEntry),
      );
      const offTypes = await readOffTypes(snapshot, company.id);
      const daysOff = (await readDaysAway(snapshot, since(0), date)).filter(
        (day) => day.state !== 'pending',
      );
      const onLeave = groupByPerson(
        daysOff.filter((day) => isLeave(day, found(offTypes.get(day.offTypeId)))),
      );

      const team = [...(await readPeople(snapshot, company.id)).values()].filter(
        (person) => person.archivedAt === null,
      );
      const people = team.flatMap(({ id, name }) => {
        const day = {
          staffId: id,
          name,
          shifts: shiftsOf(id),
          entries: entriesOf.get(id) ?? [],
          onLeave: onLeave.has(id),
        };
        return presenceOf(day, company.timeZone, now) ?? [];
      });
      return { date, people };
    }),

  getPlanned: ({ db, caller, query, now }) =>
    inSnapshot(db, async (snapshot) =>
      readPlanned(
        snapshot,
        caller.company,
        await selectFor(snapshot, caller, query, timeScope),
        now,
      ),
    ),

  fillFromSchedule: (call) =>
    correcting(call, call.body.staffId, async (transaction, person, corrector) => {
      const { caller, body } = call;
      const shiftsOf = await readShifts(transaction, caller.company, {
        ...body,
        companyId: person.companyId,
      });
      const shifts = shiftsOf(person.id).filter((shift) => !body.skip.includes(shift.date));
      const sheet = await loadSheet(
        transaction,
        person,
        instantAt(body.from, '00:00', caller.company.timeZone),
      );
      const { items, update } = fillShifts(sheet, shifts, corrector, randomUUID);
      if (!body.dryRun) await storeUpdate(transaction, person.companyId, update);
      return { items };
    }),
};
