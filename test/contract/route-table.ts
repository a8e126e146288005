import { endpoints } from '@tallyshift/core';
import { randomUUID } from 'node:crypto';
import { asText, openCompany, RECORDER_PIN } from '../../dev/scenario';
import { codeMailedTo, confirmAddressOf } from '../support/mailbox';

const OWNER = ['owner'];
const TIME = [...OWNER, 'time delegate'];
const SCHEDULE = [...OWNER, 'schedule delegate'];
const LEAVE = [...OWNER, 'leave delegate'];
const PLANNERS = [...SCHEDULE, ...LEAVE];
const DELEGATES = [...TIME, ...PLANNERS];
const MEMBERS = [...DELEGATES, 'employee'];
/** Succeeds, but only ever in that owner's own company. */
const RIVAL = 'another company’s owner';
const JOBLESS = ['no company', 'archived'];
const USERS = [...MEMBERS, RIVAL, ...JOBLESS];
export const ROLES = [...new Set([...USERS, 'recorder', 'signed out'])];

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

/** Bob's rate, his pay so far, and his leave's note. */
export const BOBS_SECRETS = { pay: /31\.17|249\.36|498\.72/, note: /Dentist/ };

/** A company in which Bob has one record of every kind. */
export async function furnishCompany(backend) {
  const bakery = await openCompany(backend);
  const { api } = bakery.owner;
  const bob = await bakery.hire('Bob', { hourlyRate: 31.17 });
  const newcomer = await bakery.add('Nia');
  const { inviteCode } = await api.inviteStaff({ id: newcomer.id });
  await bakery.typeEntry(bob, '2026-03-01 00:30', '08:30');
  const entry = await bakery.typeEntry(bob, '2026-03-01 09:00', null);
  const shift = await api.createShiftType({
    name: 'Day',
    start: '9:00',
    end: '17:00',
    colour: '#45BDF0',
  });
  const [off] = (await api.listOffTypes()).items;
  const cell = { staffId: bob.id, date: '2026-03-03', kind: 'shift', typeId: shift.id };
  await api.saveCells({ cells: [cell] });
  return {
    ...bakery,
    ...{ bob, newcomer, inviteCode, entry, shift, off, cell },
    recorder: await bakery.addRecorder(),
    leave: await bob.api.fileLeave({
      offTypeId: off.id,
      from: '2026-03-10',
      to: '2026-03-11',
      note: 'Dentist',
    }),
    correction: await bob.api.askCorrection({
      entryId: entry.id,
      start: entry.start,
      end: bakery.at('2026-03-01 10:00'),
      note: 'Forgot',
    }),
    notification: (await api.listNotifications()).items[0],
    feedKey: (await bob.api.renewFeed()).path.split('=')[1],
  };
}

/** Everyone in the furnished company has this password. */
const PASSWORD = { password: 'sourdough' };

async function signInCode({ bob }, _, backend) {
  await bob.api.mailSignInCode({ email: bob.email });
  return { email: bob.email, code: await codeMailedTo(backend, bob.email) };
}

async function confirmationCode(_, client, backend) {
  if ((await client.send('POST', '/me/email/codes')).status !== 202) return { code: '000000' };
  return { code: await codeMailedTo(backend, (await client.api.getOwnAccount()).email) };
}

async function inviteByMail(world, _, backend) {
  world.confirmed ??= confirmAddressOf(backend, world.owner);
  await world.confirmed;
  return { id: world.newcomer.id, email: `${randomUUID()}@example.com` };
}

const nothing = () => ({});
const one =
  (record, more = {}) =>
  (world) => ({ id: world[record].id, ...more });
const ofBob = ({ bob }) => ({ staffId: bob.id, ...MARCH });
const bobsCell = ({ cell }) => ({ id: `${cell.staffId}_${cell.date}` });

/** For every route: who succeeds with it, and an input that is valid in the furnished company. */
export const ROUTE_TABLE = {
  register: [ROLES, () => ({ email: `${randomUUID()}@example.com`, password: 'sourdough' })],
  login: [ROLES, ({ bob }) => ({ email: bob.email, password: bob.password })],
  logout: [[...USERS, 'recorder'], nothing],
  getMe: [[...MEMBERS, RIVAL, 'no company'], nothing],
  createCompany: [JOBLESS, () => ({ name: 'Mill' })],
  redeemInvite: [JOBLESS, ({ inviteCode }) => ({ code: inviteCode })],
  getCompany: [MEMBERS, one('company')],
  changeCompany: [
    OWNER,
    one('company', {
      name: 'Mill',
      timeZone: 'UTC',
      workDays: [1],
      weeklyOvertimeHours: 40,
      autoBreak: { afterHours: 6, minutes: 30 },
      termsFrom: '2026-03-01',
      lockedThrough: '2026-02-01',
    }),
  ],

  mailSignInCode: [ROLES, () => ({ email: `${randomUUID()}@example.com` })],
  redeemSignInCode: [ROLES, signInCode],
  mailConfirmationCode: [USERS, nothing],
  confirmAddress: [USERS, confirmationCode],
  mailInvite: [OWNER, inviteByMail],
  getOwnAccount: [USERS, nothing],
  setMailCopies: [USERS, () => ({ mailCopies: false })],
  replacePassword: [USERS, () => ({ ...PASSWORD, newPassword: 'pumpernickel' })],
  replaceAddress: [USERS, () => ({ ...PASSWORD, email: `${randomUUID()}@example.com` })],
  endOtherSignIns: [USERS, nothing],
  eraseAccount: [USERS.filter((role) => ![...OWNER, RIVAL].includes(role)), () => PASSWORD],
  handOverCompany: [
    OWNER,
    ({ company, bob }) => ({ ...PASSWORD, id: company.id, staffId: bob.id }),
  ],
  downloadCompanyData: [OWNER, one('company', PASSWORD)],
  eraseCompany: [OWNER, one('company', PASSWORD)],

  listStaff: [[...MEMBERS, RIVAL], () => ({ limit: 50 })],
  getStaff: [DELEGATES, one('bob')],
  createStaff: [[...OWNER, RIVAL], () => ({ name: 'Cy', hourlyRate: 18, dailyNormHours: 6 })],
  importStaff: [
    [...OWNER, RIVAL],
    () => ({ dryRun: false, file: Buffer.from('Name,Rate\nCy,18') }),
  ],
  changeStaff: [
    OWNER,
    one('bob', { hourlyRate: 40, overtimeMultiplier: 2, termsFrom: '2026-03-01' }),
  ],
  archiveStaff: [OWNER, one('bob')],
  restoreStaff: [OWNER, one('bob')],
  inviteStaff: [OWNER, one('newcomer')],
  unlinkStaff: [OWNER, one('bob')],

  listEntries: [TIME, ofBob],
  getEntry: [TIME, one('entry')],
  createEntry: [
    TIME,
    ({ bob, at }) => ({
      staffId: bob.id,
      start: at('05:00'),
      end: at('07:00'),
      breaks: [{ start: at('06:00'), end: at('06:10') }],
    }),
  ],
  editEntry: [TIME, ({ entry }) => ({ id: entry.id, start: entry.start, editReason: 'A slip' })],
  deleteEntry: [TIME, one('entry', { editReason: 'A slip' })],
  getEntryHistory: [TIME, one('entry')],
  listDeletions: [TIME, ofBob],
  getClock: [[...MEMBERS, RIVAL], nothing],
  getReport: [TIME, ofBob],
  getReportDays: [TIME, ofBob],
  listReviewItems: [TIME, ofBob],
  dismissReviewItem: [TIME, one('entry')],
  getToday: [[...TIME, RIVAL], nothing],
  getPlanned: [TIME, ofBob],
  fillFromSchedule: [TIME, ofBob],
  listCorrections: [TIME, ofBob],
  getCorrection: [TIME, one('correction')],
  askCorrection: [
    [...MEMBERS, RIVAL],
    ({ at }) => ({ start: at('05:00'), end: at('07:00'), note: 'Forgot' }),
  ],
  decideCorrection: [TIME, one('correction', { status: 'accepted', decisionNote: 'Fine' })],

  enrolKey: [[...MEMBERS, RIVAL], () => ({ publicKey: 'ab'.repeat(32) })],
  sendTap: [
    [...TIME, RIVAL, 'recorder'],
    ({ bob, tokenOf, at }) => ({ token: tokenOf(bob), tapId: randomUUID(), seenAt: at('08:00') }),
  ],
  addMissedTap: [TIME, ({ bob, at }) => ({ staffId: bob.id, at: at('07:00'), reason: 'Forgot' })],
  createRecorder: [[...TIME, RIVAL], () => ({ name: 'Back door', pin: RECORDER_PIN })],
  listRecorders: [[...OWNER, RIVAL], nothing],
  revokeRecorder: [OWNER, one('recorder')],
  resetRecorderPin: [[...OWNER, RIVAL], () => ({ pin: '9876' })],
  getRoster: [[...TIME, RIVAL, 'recorder'], nothing],

  listShiftTypes: [[...MEMBERS, RIVAL], nothing],
  getShiftType: [MEMBERS, one('shift')],
  createShiftType: [
    [...SCHEDULE, RIVAL],
    () => ({ name: 'Night', start: '22:00', end: '06:00', unpaidBreakMin: 30, colour: '#112233' }),
  ],
  changeShiftType: [SCHEDULE, one('shift', { end: '18:00' })],
  deleteShiftType: [SCHEDULE, one('shift')],
  listOffTypes: [[...MEMBERS, RIVAL], nothing],
  getOffType: [MEMBERS, one('off')],
  createOffType: [[...PLANNERS, RIVAL], () => ({ name: 'Training', paid: true, yearlyDays: 3 })],
  changeOffType: [PLANNERS, one('off', { name: 'Holiday' })],
  deleteOffType: [PLANNERS, one('off')],
  listCells: [PLANNERS, ofBob],
  listCellGroups: [PLANNERS, ofBob],
  getCell: [PLANNERS, bobsCell],
  saveCells: [SCHEDULE, ({ cell }) => ({ cells: [{ ...cell, date: '2026-03-04' }] })],
  clearCell: [SCHEDULE, bobsCell],
  listUnseen: [[...SCHEDULE, RIVAL], nothing],
  getScheduleSummary: [PLANNERS, ofBob],
  getFeed: [[...MEMBERS, RIVAL], nothing],
  renewFeed: [[...MEMBERS, RIVAL], nothing],
  endFeed: [[...MEMBERS, RIVAL], nothing],
  readFeed: [ROLES, ({ feedKey }) => ({ key: feedKey })],

  listLeave: [LEAVE, ofBob],
  getLeave: [LEAVE, one('leave')],
  previewLeave: [LEAVE, ofBob],
  fileLeave: [
    LEAVE,
    ({ bob, off }) => ({
      staffId: bob.id,
      offTypeId: off.id,
      from: '2026-04-01',
      to: '2026-04-02',
      note: 'Rest',
    }),
  ],
  decideLeave: [LEAVE, one('leave', { status: 'approved', decisionNote: 'Fine' })],
  cancelLeave: [LEAVE, one('leave')],
  getLeaveCalendar: [LEAVE, ofBob],
  listBalances: [LEAVE, ({ bob }) => ({ staffId: bob.id, year: 2026 })],
  setAllowance: [
    OWNER,
    ({ bob, off }) => ({ staffId: bob.id, offTypeId: off.id, year: 2026, days: 20 }),
  ],

  listNotifications: [[...MEMBERS, RIVAL], () => ({ after: '0' })],
  getNotification: [OWNER, one('notification')],
  markNotification: [OWNER, one('notification', { read: true })],
  markAllRead: [[...MEMBERS, RIVAL], () => ({ through: '1' })],
};

/** Sends an input of the table, and gives the reply whatever its status. */
export function sendTo(client, name, { file, ...input }) {
  const { method, path, body, params } = endpoints[name];
  const { id, ...others } = input;
  const fields = params ? others : input;
  const address = path.replace(':id', () => encodeURIComponent(id));
  return body && !file
    ? client.send(method, address, fields)
    : client.send(method, `${address}?${new URLSearchParams(asText(fields))}`, file);
}
