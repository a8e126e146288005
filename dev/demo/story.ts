import { addDays, DAY, instantAt, localDate, toInstant, type Seconds } from '@tallyshift/core';
import { openCompany, type Backend, type Colleague } from '../scenario';
import { CAST, type FirstName, type Part } from './cast';
import { loginOf } from './logins';

/** Days are counted from today. */
export const FIRST_DAY = -61;

export type Story = Awaited<ReturnType<typeof beginStory>>;

/** Opens the bakery two months before `now`. Chapters then say what happens when, and `play` does it. */
export async function beginStory(backend: Backend, now: Seconds, timeZone: string) {
  backend.clock.set(toInstant(now + (FIRST_DAY - 2) * DAY));
  const bakery = await openCompany(backend, {
    name: 'Millbrook Bakery',
    timeZone,
    owner: { name: 'Olivia Marsh', ...loginOf('Olivia') },
  });

  const staff: (Part & { id: string; firstName: string; phone?: Colleague })[] = [];
  for (const [firstName, part] of Object.entries<Part>(CAST)) {
    const phone = part.withoutApp
      ? undefined
      : await bakery.hire(part.name, { ...part, ...loginOf(firstName) });
    const { id } = phone ?? (await bakery.add(part.name, part));
    staff.push({ ...part, id, firstName, phone });
  }

  const day = (offset: number) => addDays(localDate(now, timeZone), offset);
  const agenda: { at: Seconds; happen: () => Promise<unknown> }[] = [];
  const when = (at: Seconds, happen: () => Promise<unknown>) => {
    if (at <= now) agenda.push({ at, happen });
  };

  return {
    bakery,
    staff,
    now,
    timeZone,
    day,
    /** What would happen after `now` is left out. */
    when,
    on: (offset: number, time: string, happen: () => Promise<unknown>) =>
      when(instantAt(day(offset), time, timeZone), happen),

    phoneOf(firstName: FirstName) {
      const phone = staff.find((person) => person.firstName === firstName)?.phone;
      if (!phone) throw new Error(`${firstName} has no app.`);
      return phone;
    },

    async play() {
      // One happening may plan others, so the earliest is found afresh each time.
      const takeNext = () => agenda.sort((a, b) => a.at - b.at).shift();
      for (let next = takeNext(); next; next = takeNext()) {
        backend.clock.set(toInstant(next.at));
        await next.happen();
      }
    },
  };
}
