import {
  instantAt,
  localDate,
  toInstant,
  toSeconds,
  writeToken,
  type Company,
  type NewStaff,
  type TapClaim,
  type TapInput,
} from '@tallyshift/core';
import { randomBytes, randomUUID } from 'node:crypto';
import { RECORDER_PIN } from '../demo/logins';
import { signInAgain, signUp, type Account, type Backend, type Login } from './accounts';
import { clientOf } from './client';
import { newDeviceKey, type DeviceKey } from './device-key';

/** Someone on the staff, signed in on a phone whose key is enrolled. `id` is their staff id. */
export interface Colleague extends Account {
  id: string;
  name: string;
  key: DeviceKey;
}

/** Company time: `2026-03-02 09:00`, or `09:00` on the clock's date. Seconds may follow. */
type When = string;

interface Opening extends Partial<Pick<Company, 'name' | 'currency' | 'weekStart' | 'timeZone'>> {
  owner?: Partial<Login> & { name?: string };
}

async function withPhone(account: Account): Promise<Colleague> {
  const { staff } = await account.api.getMe();
  if (!staff) throw new Error(`${account.email} has joined no company.`);
  const key = newDeviceKey();
  await account.api.enrolKey({ publicKey: key.publicKey });
  return { ...account, id: staff.id, name: staff.name, key };
}

export type Workplace = Awaited<ReturnType<typeof openCompany>>;

/** Registers an owner with a company, and gives the things that happen there, all through the API. */
export async function openCompany(backend: Backend, { owner: who, ...settings }: Opening = {}) {
  const { clock, wire } = backend;
  const founder = await signUp(backend, { name: 'Olivia', ...who });
  const company = await founder.api.createCompany({
    name: 'Bakery',
    timeZone: 'America/New_York',
    ...settings,
  });
  const owner = await withPhone(founder);

  function at(when: When, usualDate = localDate(clock.seconds(), company.timeZone)): string {
    const [time = '', date = usualDate] = when.split(' ').reverse();
    return toInstant(instantAt(date, time, company.timeZone));
  }

  const add = (name: string, terms: Partial<NewStaff> = {}) =>
    owner.api.createStaff({ name, hourlyRate: 20, ...terms });

  const tokenOf = ({ id, key }: Pick<Colleague, 'id' | 'key'>, claim: Partial<TapClaim> = {}) =>
    writeToken(
      {
        companyId: company.id,
        staffId: id,
        nonce: randomBytes(8).toString('hex'),
        ts: clock.seconds(),
        ...claim,
      },
      key.sign,
    );

  return {
    company,
    owner,
    /** The instant of a company time. */
    at,
    /** Adds a person without the app, at a rate of 20. */
    add,
    /** What the person's phone would send now. */
    tokenOf,

    /** Adds a person who registers, joins by invite code and enrols a key. */
    async hire(name: string, { email, password, ...terms }: Partial<NewStaff & Login> = {}) {
      const { id } = await add(name, terms);
      const { inviteCode } = await owner.api.inviteStaff({ id });
      const account = await signUp(backend, { name, email, password });
      await account.api.redeemInvite({ code: inviteCode });
      return withPhone(account);
    },

    /** Signs the owner in on one more device, and makes that a recorder. */
    async addRecorder(name = 'Front door') {
      const device = await signInAgain(backend, owner);
      const recorder = await device.api.createRecorder({ name, pin: RECORDER_PIN });
      return { ...recorder, name, ...clientOf(wire, recorder.token) };
    },

    /** Moves the clock to `when`, if given, and taps. */
    tap(person: Colleague, when?: When, input: Partial<TapInput> = {}) {
      if (when) clock.set(at(when));
      return owner.api.sendTap({ token: tokenOf(person), tapId: randomUUID(), ...input });
    },

    /** Hands in, now, a tap that an offline recorder saw at `seen`. */
    queuedTap(person: Colleague, seen: When) {
      const seenAt = at(seen);
      const token = tokenOf(person, { ts: toSeconds(seenAt) });
      return owner.api.sendTap({ token, tapId: randomUUID(), seenAt, queued: true });
    },

    /** The owner types an entry. An end or a break without a date lies on the start's. */
    typeEntry(
      person: { id: string },
      start: When,
      end: When | null,
      breaks: [start: When, end: When, paid?: 'paid'][] = [],
    ) {
      const date = localDate(toSeconds(at(start)), company.timeZone);
      return owner.api.createEntry({
        staffId: person.id,
        start: at(start),
        end: end && at(end, date),
        breaks: breaks.map(([from, to, paid]) => ({
          start: at(from, date),
          end: at(to, date),
          paid: paid === 'paid',
        })),
      });
    },
  };
}
