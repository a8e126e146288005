import { fireEvent, screen, within } from 'expo-router/testing-library';
import { withShifts } from '../support/usual-shifts';
import { fakeBakery, fill, launch, press } from './harness';

/** Bob asks for 9 to 11 March, and Dee manages leave. */
async function bobAsks() {
  const { backend, bakery } = await fakeBakery();
  const bob = await bakery.hire('Bob');
  const dee = await bakery.hire('Dee', { perms: { leave: true } });
  const shifts = await withShifts(bakery);
  const offTypeId = shifts.idOf('Vacation');
  await shifts.set(bob, '2026-03-10', 'Night');
  const ask = (who, from, to) => who.api.fileLeave({ offTypeId, from, to });
  const { id } = await ask(bob, '2026-03-09', '2026-03-11');
  const open = (as, at = '/leave') => launch(backend, { as, at });
  return { owner: bakery.owner, bob, dee, shifts, offTypeId, id, ask, open };
}

const cardOf = async (name) =>
  within(await screen.findByLabelText(new RegExp(`^${name}, Vacation`)));

test('a card shows who else is away, the shifts replaced and an overdrawn allowance, which does not block', async () => {
  const { owner, bob, dee, offTypeId, id, ask, open } = await bobAsks();
  await owner.api.changeOffType({ id: offTypeId, yearlyDays: 2 });
  await owner.api.decideLeave({
    ...(await ask(owner, '2026-03-10', '2026-03-20')),
    status: 'approved',
  });
  await open(dee);

  expect(await screen.findByText('Also away: Olivia (2 days)')).toBeVisible();
  expect(screen.getByText('Replaces 1 shift: Night (Mar 10)')).toBeVisible();
  expect(screen.getByText('1 day over the allowance for 2026')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Leave, 1 to check' })).toBeVisible();

  await press('Approve');
  await fill('Note (optional)', 'Enjoy');
  await press('Approve leave');
  expect(await screen.findByText('No requests')).toBeVisible();
  expect(
    await within(screen.getByRole('radio', { name: /Approved/ })).findByText('2'),
  ).toBeVisible();
  expect(await screen.findByLabelText('Notifications')).toBeVisible();
  expect(await bob.api.getLeave({ id })).toMatchObject({
    status: 'approved',
    decisionNote: 'Enjoy',
  });
});

test('a card counts the days as approval would now', async () => {
  const { owner, bob, open } = await bobAsks();
  await owner.api.changeStaff({ id: bob.id, workDays: [3] });
  await open(owner);
  expect(await screen.findByText('Vacation · 2 days')).toBeVisible();
  expect(screen.getByText('Counts Mar 10 – Mar 11')).toBeVisible();
});

test('a request is rejected without a note', async () => {
  const { dee, open } = await bobAsks();
  await open(dee);
  await press('Reject');
  await press('Reject request');
  await press(/Rejected/, 'radio');
  expect(await screen.findByText('Rejected by Dee')).toBeVisible();
});

test('the slower approver is told who decided, even after the card has left the list', async () => {
  const { owner, bob, dee, id, open } = await bobAsks();
  const phone = await open(dee);
  await press('Approve');
  await owner.api.decideLeave({ id, status: 'rejected' });
  await phone.wait(30_000);
  await press('Approve leave');
  expect(await screen.findByText('This request was already rejected by Olivia.')).toBeVisible();
  await press('OK');
  expect(await screen.findByText('No requests')).toBeVisible();
  expect((await bob.api.getLeave({ id })).status).toBe('rejected');
});

test('revoking brings the shift back', async () => {
  const { owner, bob, dee, shifts, id, open } = await bobAsks();
  await owner.api.decideLeave({ id, status: 'approved' });
  await open(dee, `/leave-request/${id}`);
  await press('Revoke');
  await press('Revoke leave');
  expect(await screen.findByText('Cancelled by Dee')).toBeVisible();
  expect(await shifts.savedFor(bob)).toEqual({ 10: 'Night' });
});

test('a delegate’s own leave is one press away, and is not theirs to decide', async () => {
  const { dee, open } = await bobAsks();
  await open(dee);
  await press('My Leave');
  await press('New request');
  await press('Send request');
  const card = await cardOf('Dee');
  expect(card.getByText('Another approver decides your own leave')).toBeVisible();
  expect(card.getByRole('button')).toHaveTextContent('Cancel request');
});

test('filing for someone asks who', async () => {
  const { owner, bob, open } = await bobAsks();
  await open(owner);
  await press('New request');
  await press('Send request');
  expect(await screen.findByText('Choose a person.')).toBeVisible();
  await press(/^Person/);
  await press('Bob', 'radio');
  await press(/^Type/);
  await press(/Sick leave/, 'radio');
  await press('Send request');
  expect((await bob.api.listLeave()).items[0]).toMatchObject({
    typeName: 'Sick leave',
    from: '2026-03-02',
    days: 1,
  });
});

test('the owner gives a person other days for one year, and takes that back', async () => {
  const { owner, bob, offTypeId, open } = await bobAsks();
  await owner.api.changeOffType({ id: offTypeId, yearlyDays: 20 });
  await open(owner, `/person/${bob.id}`);
  await press(/Leave and allowances/);
  await press('Next year');
  await press('Set allowances');
  await fill('Vacation', '400');
  await press('Save');
  expect(await screen.findByText(/from 0 to 366/)).toBeVisible();
  await fill('Vacation', '12,5');
  await press('Save');
  expect(await screen.findByLabelText('Left: 12.5')).toBeVisible();
  expect((await bob.api.listBalances({ year: 2026 })).items).toMatchObject([{ allowance: 20 }]);

  await press('Set allowances');
  await fill('Vacation', '');
  await press('Save');
  expect(await screen.findByLabelText('Left: 20')).toBeVisible();
});

test('the calendar has each person’s taken, planned and pending days, and the year’s totals', async () => {
  const { owner, dee, offTypeId, ask, open } = await bobAsks();
  await owner.api.changeOffType({ id: offTypeId, yearlyDays: 20 });
  await owner.api.decideLeave({
    ...(await ask(dee, '2026-02-27', '2026-03-04')),
    status: 'approved',
  });
  await open(owner);
  await press('Calendar', 'tab');

  expect(await screen.findByLabelText(/^Bob. Vacation Mar 9 – Mar 11, pending/)).toBeVisible();
  expect(
    screen.getByLabelText(
      'Dee. Vacation Mar 1 – Mar 2, taken. Vacation Mar 3 – Mar 4, planned. Vacation in the year: 6 of 20',
    ),
  ).toBeVisible();
  expect(screen.getByText('4 taken · 2 planned · 3 pending')).toBeVisible();

  await press('Previous month');
  await press(/^Dee. Vacation Feb 27 – Feb 28, taken/);
  expect(await screen.findByLabelText('Left: 14')).toBeVisible();
});

test('deciding one of two requests takes only that one off the bell', async () => {
  const { owner, dee, ask, open } = await bobAsks();
  await ask(owner, '2026-03-20', '2026-03-20');
  await open(dee);
  await screen.findByLabelText('Notifications, 2 unread');
  fireEvent.press((await cardOf('Bob')).getByText('Approve'));
  await press('Approve leave');
  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeVisible();
});
