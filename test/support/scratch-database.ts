import { randomBytes } from 'node:crypto';
import { administer, siblingUrl } from '../../dev/database';

/** An empty database beside the one that DATABASE_URL names, which is never touched. */
export async function createScratchDatabase() {
  const name = `tallyshift_scratch_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    url: siblingUrl(name),
    async drop() {
      await administer(`drop database ${name} with (force)`);
    },
  };
}
