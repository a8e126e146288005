import { managesAnything, seesPayOf, type Member } from '../accounts/access';
import { termsOn } from '../calendar/dated';
import { toInstant, type Seconds } from '../calendar/instants';
import { localDate } from '../calendar/zones';
import { Refusal } from '../refusal';
import type { Staff } from './api';
import { openInvite, statusOf, type Person } from './person';

/** What a viewer learns of a person's pay, account and invite code. */
export function showStaff(person: Person, member: Member, now: Seconds): Staff {
  const { person: viewer, company } = member;
  const own = viewer.id === person.id;
  if (!own && !managesAnything(viewer)) throw new Refusal('no_access');
  const { id, companyId, name, perms, isOwner, terms, account } = person;
  const { hourlyRate, overtimeMultiplier, dailyNormHours } = termsOn(
    terms,
    localDate(now, company.timeZone),
  );
  const invite = viewer.isOwner ? openInvite(person, now) : null;
  return {
    id,
    companyId,
    userId: account?.id ?? null,
    name,
    perms,
    isOwner,
    status: statusOf(person),
    workDays: person.workDays,
    ...(seesPayOf(member, id) && { hourlyRate, overtimeMultiplier, dailyNormHours, terms }),
    email: account && (own || viewer.isOwner) ? account.email : null,
    inviteCode: invite?.code ?? null,
    inviteExpiresAt: invite && toInstant(invite.expiresAt),
  };
}
