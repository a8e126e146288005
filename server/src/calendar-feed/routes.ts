import { Readable } from 'node:stream';
import {
  CALENDAR_TYPE,
  feedIsOpen,
  feedPath,
  feedPeriod,
  found,
  localDate,
  Refusal,
  type calendarFeedEndpoints,
  type MemberCaller,
} from '@tallyshift/core';
import { sql } from 'kysely';
import { getCompany } from '../accounts/companies';
import { newToken } from '../accounts/secrets';
import { inSnapshot } from '../database/connect';
import { Download, type Routes } from '../http/routes';
import { readCells } from '../schedule/cells';
import { readTypes } from '../schedule/types';
import { findInCompany } from '../team/queries';
import { writeCalendar } from './calendar';

const isOwn = ({ person, user }: MemberCaller) =>
  sql<boolean>`company_id = ${person.companyId} and staff_id = ${person.id} and user_id = ${user.id}`;

export const calendarFeedRoutes: Routes<typeof calendarFeedEndpoints> = {
  async getFeed({ db, caller }) {
    const feed = await db
      .selectFrom('calendar_feeds')
      .select('token')
      .where(isOwn(caller))
      .executeTakeFirst();
    return { path: feed ? feedPath(feed.token) : null };
  },

  async renewFeed({ db, caller: { person, user } }) {
    const feed = { user_id: user.id, token: newToken() };
    await db
      .insertInto('calendar_feeds')
      .values({ company_id: person.companyId, staff_id: person.id, ...feed })
      .onConflict((conflict) => conflict.constraint('calendar_feeds_pkey').doUpdateSet(feed))
      .execute();
    return { path: feedPath(feed.token) };
  },

  async endFeed({ db, caller }) {
    await db.deleteFrom('calendar_feeds').where(isOwn(caller)).execute();
  },

  readFeed: ({ db, query, now }) =>
    inSnapshot(db, async (snapshot) => {
      const feed = found(
        await snapshot
          .selectFrom('calendar_feeds')
          .selectAll()
          .where('token', '=', query.key)
          .executeTakeFirst(),
      );
      const company = await getCompany(snapshot, feed.company_id);
      const member = {
        company,
        person: found(await findInCompany(snapshot, company.id, feed.staff_id)),
      };
      if (!feedIsOpen(member, feed.user_id)) throw new Refusal('not_found');
      const period = feedPeriod(localDate(now, company.timeZone));
      const cells = await readCells(snapshot, {
        companyId: company.id,
        staffId: feed.staff_id,
        ...period,
      });
      const text = writeCalendar(member, cells, await readTypes(snapshot, company.id), now);
      return new Download('tallyshift.ics', `${CALENDAR_TYPE}; charset=utf-8`, Readable.from(text));
    }),
};
