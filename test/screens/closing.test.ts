import { screen, waitFor } from 'expo-router/testing-library';
import { handOverFile } from '@/lib/device/hand-over-file';
import { fakeBakery, launch, pick, press } from './harness';

jest.mock('@/lib/device/hand-over-file', () => ({ handOverFile: jest.fn() }));

async function withAna() {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana', { perms: { time: true } });
  const wire = async (request) =>
    request.query?.format === 'xlsx'
      ? { status: 200, headers: {}, body: Uint8Array.of(80, 75) }
      : backend.wire(request);
  const open = (as = bakery.owner) => launch({ ...backend, wire }, { as, at: '/close-period' });
  const lock = async () => (await bakery.owner.api.getMe()).company.lockedThrough;
  return { backend, bakery, ana, open, lock };
}

test('all that the lock would cover is listed, and nothing later', async () => {
  const { backend, bakery, ana, open } = await withAna();
  await bakery.addRecorder('Back door');
  const offTypeId = (await ana.api.listOffTypes()).items[0].id;
  await ana.api.fileLeave({ offTypeId, from: '2026-03-31', to: '2026-04-01' });
  await ana.api.fileLeave({ offTypeId, from: '2026-04-20', to: '2026-04-21' });
  backend.clock.set(bakery.at('2026-04-03 09:00'));
  await bakery.addRecorder('Front door');
  for (const day of ['02-10', '03-10', '04-01'])
    await bakery.typeEntry(ana, `2026-${day} 09:00`, null);
  await open();

  expect(await screen.findByText('Unresolved · 4')).toBeOnTheScreen();
  expect(screen.getByText('Ana’s leave is pending')).toBeOnTheScreen();
  expect(screen.getByText('Back door may still hold taps')).toBeOnTheScreen();
  await press('Lock and export');
  expect(await screen.findByText('Lock with 4 things unresolved?')).toBeOnTheScreen();
  await press('Cancel');
  await press('2 items to review');
  expect(await screen.findAllByLabelText('Missing clock-out: Ana')).toHaveLength(2);
});

test('neither a running night shift nor a period under way can be locked', async () => {
  const { backend, bakery, ana, open } = await withAna();
  await bakery.tap(ana, '2026-03-31 22:00');
  backend.clock.set(bakery.at('2026-04-01 05:00'));
  await open();
  expect(await screen.findByText('Ana is still clocked in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Lock and export' })).toBeDisabled();

  await press('Next month');
  expect(await screen.findByText('This period is not over')).toBeOnTheScreen();
  expect(screen.queryByText('Lock and export')).toBeNull();
});

test('closing locks and exports, and the lock moves back but not forward', async () => {
  const { open, lock } = await withAna();
  await open();
  await press('Lock and export');
  await screen.findByText('Lock up to Feb 28, 2026?');
  await press('Lock and export');
  expect(await screen.findByText('This period is closed')).toBeOnTheScreen();
  expect(await lock()).toBe('2026-02-28');
  await waitFor(() => expect(handOverFile).toHaveBeenCalled());
  expect(handOverFile.mock.lastCall[0]).toBe('tallyshift-2026-02-01-to-2026-02-28.xlsx');

  await press('Move the lock back');
  await pick(/^Reopen from/, '2026-03-02');
  await press('Reopen');
  expect(await screen.findByText('Choose Feb 28, 2026 or an earlier day.')).toBeOnTheScreen();
  await pick(/^Reopen from/, '2026-02-20');
  await press('Reopen');
  expect(await screen.findByText('Feb 19, 2026')).toBeOnTheScreen();
  expect(await lock()).toBe('2026-02-19');
});

test.each([
  ['2026-02-22', '', 'Feb 23 – Mar 1, 2026'],
  ['2026-01-31', '?from=2026-03-02&to=2026-03-08', 'February 2026'],
  [null, '?from=2026-02-01&to=2026-02-15', 'Feb 1 – Feb 15, 2026'],
])('locked up to %s, the address “%s” starts on %s', async (lockedThrough, query, shown) => {
  const { backend, bakery } = await fakeBakery();
  await bakery.owner.api.changeCompany({ id: bakery.company.id, lockedThrough });
  await launch(backend, { as: bakery.owner, at: `/close-period${query}` });
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});

test('a delegate cannot close a period', async () => {
  const { ana, open } = await withAna();
  await open(ana);
  expect(await screen.findByText('No access')).toBeOnTheScreen();
});
