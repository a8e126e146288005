import type { Seconds } from '../calendar/instants';
import type { OwnAccount } from '../own-account/api';
import { Refusal } from '../refusal';
import { openInvite, type Person } from '../team/person';

/** An invite goes to a stranger and names its sender, so the sender must be who they say. */
export function inviteToMail(
  person: Person,
  sender: Pick<OwnAccount, 'emailConfirmed'>,
  now: Seconds,
) {
  const invite = openInvite(person, now);
  if (!invite) throw new Refusal('no_open_invite');
  if (!sender.emailConfirmed) throw new Refusal('address_unconfirmed');
  return invite;
}
