import { cutPage, type recorderEndpoints } from '@tallyshift/core';
import { hashSecret } from '../accounts/secrets';
import type { Routes } from '../http/routes';
import { listRecorders, listSigners, revokeRecorder } from './queries';
import { createRecorder } from './set-up';

export const recorderRoutes: Routes<typeof recorderEndpoints> = {
  createRecorder,

  async listRecorders({ db, caller, query }) {
    return cutPage(
      await listRecorders(db, caller.company.id, query),
      query.limit,
      (last) => last.id,
    );
  },

  revokeRecorder: ({ db, caller, params }) => revokeRecorder(db, caller.company.id, params.id),

  async resetRecorderPin({ db, caller, body }) {
    await db
      .updateTable('companies')
      .set({ recorder_pin_hash: await hashSecret(body.pin) })
      .where('id', '=', caller.company.id)
      .execute();
  },

  async getRoster({ db, caller }) {
    const { id, name, timeZone } = caller.company;
    return { company: { id, name, timeZone }, people: await listSigners(db, id) };
  },
};
