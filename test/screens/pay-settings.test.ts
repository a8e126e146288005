import { screen, waitFor } from 'expo-router/testing-library';
import { RECORDER_PIN, signInAgain } from '../../dev/scenario';
import { openRota } from '../support/rota';
import { fakeBakery, fill, launch, pick, press } from './harness';

const companyOf = async ({ owner }) => (await owner.api.getMe()).company;

test('each rule is set from a date of its own, and the history shows both', async () => {
  const { backend, bakery } = await fakeBakery();
  await launch(backend, { as: bakery.owner, at: '/pay-rules' });
  await press('Weekly overtime');
  await press('Use this rule', 'switch');
  await fill('Weekly limit', '37,5');
  await pick(/^Applies from/, '2026-03-09');
  await press('Save');
  expect(await screen.findByText('Planned')).toBeOnTheScreen();

  await press('Automatic break');
  await press('Use this rule', 'switch');
  await fill('Break', '0');
  await press('Save');
  expect(await screen.findByText('Enter whole minutes, from 1 to 480.')).toBeOnTheScreen();
  await fill('Break', '45');
  await press('Save');

  expect(await screen.findByText('45 min after 6 h')).toBeOnTheScreen();
  expect(screen.getAllByText(/^From (Mar|the)/)).toHaveLength(3);
  const autoBreak = { minutes: 45, afterHours: 6 };
  expect((await companyOf(bakery)).payRules).toMatchObject([
    { weeklyOvertimeHours: null, autoBreak: null },
    { from: '2026-03-02', weeklyOvertimeHours: null, autoBreak },
    { from: '2026-03-09', weeklyOvertimeHours: 37.5, autoBreak },
  ]);
});

test.each([
  [true, { minutes: 30, afterHours: 6 }],
  [false, null],
])('the first recorder offers the automatic break (taken: %s)', async (taken, autoBreak) => {
  const { backend, bakery } = await fakeBakery();
  await launch(backend, { as: await signInAgain(backend, bakery.owner), at: '/recorder-setup' });
  await fill('PIN', RECORDER_PIN);
  if (taken) await press('Automatic break', 'switch');
  await press('Start recorder');
  await screen.findByText('Tap your phone');
  expect((await companyOf(bakery)).autoBreak).toEqual(autoBreak);
});

test('a second recorder does not offer it again', async () => {
  const { backend, bakery } = await fakeBakery();
  await bakery.addRecorder();
  await launch(backend, { as: bakery.owner, at: '/recorder-setup' });
  await screen.findByText('Start recorder');
  expect(screen.queryByText('Automatic break')).toBeNull();
});

test('the owner hides pay with one switch', async () => {
  const { backend, bakery } = await fakeBakery();
  await bakery.add('Ana');
  await launch(backend, { as: bakery.owner, at: '/permissions' });
  await press('Hide pay from delegates', 'switch');
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
  expect((await companyOf(bakery)).hidePayFromDelegates).toBe(true);
});

test('with pay hidden, a delegate sees everyone’s hours and only their own pay', async () => {
  const { backend, bakery } = await fakeBakery();
  const dora = await bakery.hire('Dora', { perms: { time: true, schedule: true } });
  const [ana, bob] = [await bakery.add('Ana'), await bakery.add('Bob')];
  await bakery.typeEntry(dora, '01:00', '02:00');
  await bakery.typeEntry(ana, '01:00', '05:00');
  await (await openRota(bakery)).plan(bob, { Morning: [3] });
  await bakery.owner.api.changeCompany({ id: bakery.company.id, hidePayFromDelegates: true });
  const phone = await launch(backend, { as: dora, at: '/time' });
  await press('Report', 'tab');
  await screen.findByLabelText('Worked: 5 h');
  expect(screen.getByText('Bob')).toBeOnTheScreen();
  expect(screen.getByText(/\$/)).toHaveTextContent('$20.00');

  await phone.restart(`/planner/${bob.id}`);
  await screen.findAllByText(/7\.5 h/);
  expect(screen.queryByText(/\$|pay/i)).toBeNull();
});
