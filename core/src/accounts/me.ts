import type { Seconds } from '../calendar/instants';
import { Refusal } from '../refusal';
import { showStaff } from '../team/show-staff';
import type { Member } from './access';
import type { Me, User } from './api';

export function showMe(user: User, member: Member | null, now: Seconds): Me {
  if (!member) return { user, company: null, staff: null };
  const { company, person } = member;
  if (person.archivedAt !== null) throw new Refusal('archived');
  return { user, company, staff: showStaff(person, member, now) };
}
