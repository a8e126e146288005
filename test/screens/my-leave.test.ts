import { screen } from 'expo-router/testing-library';
import { withShifts } from '../support/usual-shifts';
import { fakeBakery, fill, launch, pick, press } from './harness';

async function anaWorksWeekdays() {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana', { workDays: [1, 2, 3, 4, 5] });
  const shifts = await withShifts(bakery);
  const offTypeId = shifts.idOf('Vacation');
  await bakery.owner.api.changeOffType({ id: offTypeId, yearlyDays: 20 });
  return {
    bakery,
    ana,
    shifts,
    ask: (from, to, who = ana) => who.api.fileLeave({ offTypeId, from, to }),
    stored: async () => (await ana.api.listLeave()).items,
    open: (at = '/my-leave') => launch(backend, { as: ana, at }),
  };
}

async function askFor(from, to) {
  await press('Request leave');
  await pick(/^From/, from);
  await pick(/^To/, to);
}

test('the form shows the days that will count, and the request joins the list and the totals', async () => {
  const { ana, shifts, open, stored } = await anaWorksWeekdays();
  await shifts.set(ana, '2026-03-14', 'Morning');
  await open();
  expect(await screen.findByText('No requests')).toBeVisible();

  await askFor('2026-03-13', '2026-03-16');
  expect(await screen.findByText('Counts as 3 days')).toBeVisible();
  expect(screen.getByLabelText('Days that count: Mar 13 – Mar 14, Mar 16')).toBeVisible();
  expect(screen.getByText('Replaces 1 shift: Morning (Mar 14)')).toBeVisible();
  expect(screen.getByText('17 days left in 2026 after this')).toBeVisible();
  await fill('Note (optional)', 'A wedding');
  await press('Send request');

  expect(await screen.findByLabelText('Pending: 3')).toBeVisible();
  expect(await screen.findByText('A wedding')).toBeVisible();
  expect(await stored()).toMatchObject([{ from: '2026-03-13', days: 3, typeName: 'Vacation' }]);
});

test('dates that cannot be asked for are explained, and the note is kept', async () => {
  const { ask, open, stored } = await anaWorksWeekdays();
  await ask('2026-03-09', '2026-03-10');
  await open();
  await askFor('2026-03-07', '2026-03-06');
  await fill('Note (optional)', 'A wedding');
  expect(await screen.findByText('The last day cannot be before the first.')).toBeVisible();
  await pick(/^To/, '2026-05-06');
  expect(await screen.findByText('Choose at most 60 days.')).toBeVisible();

  await pick(/^To/, '2026-03-08');
  await press('Send request');
  expect(await screen.findByText('None of these days is a working day.')).toBeVisible();
  await pick(/^To/, '2026-03-09');
  await press('Send request');
  expect(await screen.findByText(/This overlaps pending leave/)).toBeVisible();

  await pick(/^From/, '2026-03-11');
  expect(screen.queryByText(/This overlaps/)).toBeNull();
  await press('Send request');
  expect((await stored())[0]).toMatchObject({ to: '2026-03-11', days: 1, note: 'A wedding' });
});

test('leave across a year’s end draws on both allowances', async () => {
  const { open } = await anaWorksWeekdays();
  await open();
  await askFor('2026-12-30', '2027-01-01');
  expect(await screen.findByText('18 days left in 2026 after this')).toBeVisible();
  expect(screen.getByText('19 days left in 2027 after this')).toBeVisible();
  await press('Send request');
  expect(await screen.findByLabelText('Pending: 2')).toBeVisible();
  await press('Next year');
  expect(await screen.findByLabelText('Pending: 1')).toBeVisible();
});

test.each([
  ['as it was', '2026-03-10', [{ status: 'pending', days: 2 }]],
  ['with other dates', '2026-03-11', [{ status: 'pending', days: 3 }, { status: 'cancelled' }]],
])('sent again %s after a timeout, one request is pending', async (_, lastDay, expected) => {
  const { open, stored } = await anaWorksWeekdays();
  const phone = await open();
  await askFor('2026-03-09', '2026-03-10');
  phone.network.replyDelayMs = 20_000;
  await press('Send request');
  await phone.wait(16_000);
  phone.network.replyDelayMs = 0;
  await pick(/^To/, lastDay);
  await press('Send request');
  expect(await stored()).toMatchObject(expected);
});

test('only a pending request can be cancelled, and offline that is refused', async () => {
  const { bakery, ask, open } = await anaWorksWeekdays();
  const { id } = await ask('2026-03-02', '2026-03-04');
  await bakery.owner.api.decideLeave({ id, status: 'approved', decisionNote: 'Enjoy' });
  await ask('2026-03-09', '2026-03-12');
  const phone = await open();
  expect(await screen.findByText('Approved by Olivia: Enjoy')).toBeVisible();
  for (const total of ['Taken: 1', 'Planned: 2', 'Pending: 4', 'Left: 17']) {
    expect(await screen.findByLabelText(total)).toBeVisible();
  }
  expect(
    screen.getAllByRole('button', { name: /Cancel request|Revoke|Approve|Set allowances/ }),
  ).toHaveLength(1);

  phone.network.online = false;
  await press('Cancel request');
  await press('Yes, cancel it');
  expect(await screen.findAllByText('Connection needed')).not.toEqual([]);
  phone.network.online = true;
  await press('Yes, cancel it');
  expect(await screen.findByText('Cancelled')).toBeVisible();
  expect(await screen.findByLabelText('Pending: 0')).toBeVisible();
});

test('a colleague’s request does not open by its address', async () => {
  const { bakery, ask, open } = await anaWorksWeekdays();
  const { id } = await ask('2026-03-09', '2026-03-12', await bakery.hire('Bob'));
  await open(`/leave-request/${id}`);
  expect(await screen.findByText('No access')).toBeVisible();
  expect(screen.queryByText(/Bob|Vacation/)).toBeNull();
});

test('what is left names the days that other requests are waiting for', async () => {
  const { ask, open } = await anaWorksWeekdays();
  await ask('2026-03-09', '2026-03-13');
  await open();
  expect(await screen.findByText('15 days left in 2026 after this')).toBeVisible();
  await askFor('2026-03-16', '2026-03-17');
  expect(
    await screen.findByText('18 days left in 2026 after this, with 5 more pending'),
  ).toBeVisible();
  await press('Send request');
  expect(
    await screen.findByText('15 days left in 2026 after this, with 2 more pending'),
  ).toBeVisible();
});
