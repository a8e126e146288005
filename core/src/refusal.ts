import { LIMITS } from './limits';

const REFUSALS = {
  invalid: [400, 'Check the marked fields.'],
  export_too_large: [
    400,
    'This period has more entries than a sheet has rows. Export a shorter one.',
  ],
  signed_out: [401, 'Sign in to continue.'],
  wrong_password: [401, 'Wrong e-mail or password.'],
  wrong_code: [401, 'This code is wrong or no longer works.'],
  // Not 401, which would end the sign-in of someone who only mistyped.
  wrong_own_password: [403, 'This is not your password.'],
  wrong_confirmation: [403, 'This code is wrong or no longer works.'],
  no_access: [403, 'No access'],
  no_company: [403, 'Create a company or enter an invite code first.'],
  archived: [403, 'Your staff record is archived. Ask the owner to restore it.'],
  module_off: [403, 'The owner has switched this module off.'],
  wrong_pin: [403, 'Wrong PIN. The owner can reset it under Recorders.'],
  not_found: [404, 'This record does not exist.'],
  unknown_invite: [404, 'This code is wrong, used or expired. Ask for a new one.'],
  email_in_use: [409, 'This e-mail already has an account. Sign in instead.'],
  address_taken: [409, 'Another account has this e-mail.'],
  address_unconfirmed: [409, 'Confirm your own e-mail first, under Account.'],
  no_open_invite: [409, 'This person has no open invite code. Make one first.'],
  unfit_owner: [409, 'Choose someone else who has joined and is not archived.'],
  still_owner: [409, 'Hand your company to a new owner, or delete it, first.'],
  already_in_company: [409, 'This account already belongs to a company.'],
  already_linked: [
    409,
    'This person has already joined. Unlink their account to invite them again.',
  ],
  staff_archived: [409, 'This person is archived. Restore them first.'],
  owner_stays: [409, 'The owner cannot be archived or unlinked.'],
  team_full: [400, `A company can have at most ${LIMITS.staffPerCompany} staff.`],
  entry_overlap: [409, 'This overlaps another entry of the same person.'],
  entry_running: [409, 'This person is clocked in during that time. End that entry first.'],
  id_in_use: [409, 'Another record has this id.'],
  entry_deleted: [409, 'This entry was saved and has since been deleted.'],
  tap_not_counted: [409, 'A tap at this time would not count. Add or edit the entry instead.'],
  locked: [409, 'This period is locked.'],
  entry_changed: [409, 'The entry has changed since this was asked. Edit it yourself, or decline.'],
  stale_save: [409, 'Someone else changed some of these cells meanwhile, so nothing was saved.'],
  leave_cell: [409, 'Approved leave wrote this cell. Revoke it first.'],
  type_archived: [409, 'This type is archived. Choose another, or restore it.'],
  paid_flag_fixed: [
    409,
    'Days of this type have been taken, so this cannot change. Add a new type.',
  ],
  leave_overlap: [409, 'This overlaps other leave.'],
  leave_no_days: [409, 'None of these days is a working day.'],
  already_decided: [409, 'This request is already decided.'],
  too_large: [413, 'A request can be at most 1 MB, or 5 MB for a schedule save or an import.'],
  too_many: [429, 'Too many tries. Wait a few minutes.'],
  server_error: [500, 'The server had a problem. Try again.'],
  no_mail: [503, 'This server sends no mail. Ask whoever runs it to set that up.'],
  unavailable: [503, 'The server cannot reach its database. Try again shortly.'],
} as const;

type RefusalCode = keyof typeof REFUSALS;

interface RefusalDetails {
  message?: string;
  /** The input that the message belongs beside. */
  field?: string;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A broken rule, with the HTTP status and the words that the user gets. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(code: RefusalCode, details: RefusalDetails = {}) {
    const [status, usualMessage] = REFUSALS[code];
    super(details.message ?? usualMessage);
    this.code = code;
    this.status = status;
    this.fields = details.field ? { [details.field]: this.message } : details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  get body() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Turns a schema's complaints into one refusal, with the first complaint about each field. */
export function invalidInput(issues: readonly { path: PropertyKey[]; message: string }[]): Refusal {
  const fields = new Map<string, string>();
  for (const { path, message } of issues.slice(0, 50)) {
    const field = path.join('.');
    if (field && !fields.has(field)) fields.set(field, message);
  }
  return new Refusal('invalid', {
    message: issues[0]?.message,
    fields: Object.fromEntries(fields),
  });
}

export function found<Value>(record: Value | null | undefined): Value {
  if (record === null || record === undefined) throw new Refusal('not_found');
  return record;
}
