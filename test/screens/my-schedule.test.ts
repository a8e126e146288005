import { printToFileAsync } from 'expo-print';
import { screen, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { openRota } from '../support/rota';
import { fakeBakery, launch, press } from './harness';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({ uri: parts.join('/'), move: jest.fn() })),
}));

async function plannedBakery() {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const { plan } = await openRota(bakery);
  await plan(ana, { Night: [3], Morning: [5, 6], Vacation: [9], 'Day off': [10] });
  return { backend, bakery, ana };
}

const part = async (name) => within(await screen.findByLabelText(name));

test('My Schedule has the next shift, and the sums of a day and of the month', async () => {
  const { backend, ana } = await plannedBakery();
  await launch(backend, { as: ana, at: '/my-schedule' });
  const month = await part('The month');
  expect(month.getByText('2 shifts')).toBeVisible();
  expect(month.getByLabelText('Planned: 24 h')).toBeVisible();
  expect(month.getByLabelText('Estimated pay: $650.00')).toBeVisible();

  await press(/Tomorrow/);
  expect((await part('The day')).getByLabelText('Estimated pay: $190.00')).toBeVisible();
  await press('Monday, March 9: Vacation', 'radio');
  expect((await part('The day')).getByLabelText('Estimated pay: $160.00')).toBeVisible();
  await press('Next month');
  expect(await screen.findByText('No shifts yet')).toBeVisible();
});

test('a change counts as seen only once its person looks at their schedule', async () => {
  const { backend, bakery, ana } = await plannedBakery();
  const phone = await launch(backend, { as: ana });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  expect(await bakery.owner.api.listUnseen()).toEqual({ staffIds: [ana.id] });

  await press('My Schedule', 'tab');
  await screen.findByRole('button', { name: 'Notifications' });
  expect(await bakery.owner.api.listUnseen()).toEqual({ staffIds: [] });
  expect(screen.getByText(/^Tue, Mar 3: Night/)).toBeVisible();

  await press('My Time', 'tab');
  await bakery.owner.api.clearCell({ id: `${ana.id}_2026-03-03` });
  await phone.wait(1000);
  expect(await bakery.owner.api.listUnseen()).toEqual({ staffIds: [ana.id] });
});

test('PDF opens the share sheet with a named file, and has pay only when asked', async () => {
  const { backend, bakery, ana } = await plannedBakery();
  await launch(backend, { as: bakery.owner, at: `/planner/${ana.id}` });
  const lastPage = () => jest.mocked(printToFileAsync).mock.lastCall[0].html;
  await part('The month');
  await press('PDF');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Schedule-Ana-2026-03.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(lastPage()).not.toContain('$650.00');
  await press('Include pay', 'switch');
  await press('PDF');
  expect(lastPage()).toContain('$650.00');
});

test('someone who may not see a person’s pay gets their hours alone', async () => {
  const { backend, bakery, ana } = await plannedBakery();
  const lea = await bakery.hire('Lea', { perms: { leave: true } });
  await launch(backend, { as: lea, at: `/planner/${ana.id}` });
  expect((await part('The month')).getByLabelText('Planned: 24 h')).toBeVisible();
  expect(screen.queryByText(/pay|\$/)).toBeNull();
});

test('an employee cannot open a colleague’s month', async () => {
  const { backend, bakery, ana } = await plannedBakery();
  await launch(backend, { as: await bakery.hire('Ben'), at: `/planner/${ana.id}` });
  expect(await screen.findByText(/No access/)).toBeVisible();
});
