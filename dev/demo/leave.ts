import { found, yearOf, type LeaveDecision } from '@tallyshift/core';
import type { FirstName } from './cast';
import { FIRST_DAY, type Story } from './story';

interface Wish {
  who: FirstName;
  type: string;
  note: string;
  /** The days of asking, and of the leave's start and end. Three days always hold a working one. */
  days: [asked: number, from: number, to: number];
  decision?: LeaveDecision;
  /** The next day the person withdraws it, or, if it was approved, Priya revokes it. */
  undone?: true;
}

const APPROVED = { status: 'approved' } as const;

const WISHES: Wish[] = [
  {
    who: 'Ana',
    type: 'Vacation',
    note: 'Visiting family',
    days: [-52, -38, -32],
    decision: APPROVED,
  },
  { who: 'Idris', type: 'Sick leave', note: 'Flu', days: [-14, -13, -11], decision: APPROVED },
  { who: 'Grace', type: 'Vacation', note: '', days: [-21, -2, 4], decision: APPROVED },
  {
    who: 'Yusuf',
    type: 'Vacation',
    note: 'A few days at the coast',
    days: [-9, 1, 3],
    decision: {
      status: 'rejected',
      decisionNote: 'Grace is away then. Would the week after work?',
    },
  },
  { who: 'Ana', type: 'Unpaid leave', note: 'Moving house', days: [-8, 8, 10], undone: true },
  {
    who: 'Marcus',
    type: 'Vacation',
    note: '',
    days: [-8, 9, 11],
    decision: APPROVED,
    undone: true,
  },
  { who: 'Bob', type: 'Sick leave', note: 'Phoned in', days: [-6, -5, -3], decision: APPROVED },
  {
    who: 'Ana',
    type: 'Vacation',
    note: '',
    days: [-5, 11, 14],
    decision: { ...APPROVED, decisionNote: 'Enjoy the break!' },
  },
  { who: 'Tomasz', type: 'Vacation', note: '', days: [-7, 16, 22], decision: APPROVED },
  { who: 'Lily', type: 'Vacation', note: 'Exams, then a trip home', days: [-3, 14, 41] },
  { who: 'Ana', type: 'Vacation', note: 'A long weekend', days: [-2, 32, 34] },
  { who: 'Mateo', type: 'Vacation', note: 'My sister’s wedding', days: [-2, 12, 15] },
  { who: 'Hana', type: 'Unpaid leave', note: 'Pastry course', days: [-1, 19, 21] },
];

export async function leaveChapter({ bakery: { owner }, staff, day, on, phoneOf }: Story) {
  const { items: types } = await owner.api.listOffTypes();
  const idOf = (type: string) => found(types.find(({ name }) => name === type)).id;
  const approver = phoneOf('Priya');

  on(FIRST_DAY, '09:00', async () => {
    const vacation = { offTypeId: idOf('Vacation'), year: yearOf(day(0)) };
    await owner.api.changeOffType({ id: vacation.offTypeId, yearlyDays: 25 });
    await owner.api.setAllowance({ ...vacation, staffId: phoneOf('Ana').id, days: 27.5 });
    await owner.api.setAllowance({ ...vacation, staffId: phoneOf('Lily').id, days: 6 });
  });

  for (const { who, type, note, days, decision, undone } of WISHES) {
    const [asked, from, to] = days;
    const { id: staffId, phone = approver } = found(
      staff.find(({ firstName }) => firstName === who),
    );
    on(asked, '12:10', async () => {
      const { id } = await phone.api.fileLeave({
        staffId,
        offTypeId: idOf(type),
        from: day(from),
        to: day(to),
        note,
      });
      if (decision) on(asked, '15:40', () => approver.api.decideLeave({ id, ...decision }));
      if (undone)
        on(asked + 1, '09:20', () => (decision ? approver : phone).api.cancelLeave({ id }));
    });
  }
}
