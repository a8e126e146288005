import { found, type Member, type notificationEndpoints } from '@tallyshift/core';
import { sql } from 'kysely';
import type { Routes } from '../http/routes';
import { readInbox, readNotification } from './queries';

const isFor = ({ person }: Member) =>
  sql<boolean>`company_id = ${person.companyId} and staff_id = ${person.id}`;

export const notificationRoutes: Routes<typeof notificationEndpoints> = {
  listNotifications: ({ db, doorbell, caller: { person }, query }) =>
    doorbell.readOrWait(person.id, query.wait, () => readInbox(db, person, query)),

  async getNotification({ db, caller, params }) {
    const own = db.selectFrom('notifications').selectAll().where(isFor(caller));
    return readNotification(found(await own.where('id', '=', params.id).executeTakeFirst()));
  },

  async markNotification({ db, caller, params, body }) {
    const own = db.updateTable('notifications').set(body).returningAll().where(isFor(caller));
    return readNotification(found(await own.where('id', '=', params.id).executeTakeFirst()));
  },

  async markAllRead({ db, caller, body }) {
    const seen = db
      .updateTable('notifications')
      .set({ read: true })
      .where(isFor(caller))
      .where(sql<boolean>`not read and position <= ${body.through}`);
    await (body.kind ? seen.where('kind', '=', body.kind) : seen).execute();
  },
};
