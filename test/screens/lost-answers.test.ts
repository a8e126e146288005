import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { RECORDER_PIN, signInAgain, signUp } from '../../dev/scenario';
import { fakeBakery, fill, launch, pick, press } from './harness';

/** The server stores what the button sends, and its answer never arrives. */
async function pressUnanswered(phone, button = 'Save') {
  phone.network.replyDelayMs = 60_000;
  await press(button);
  await phone.wait(15_000);
  await screen.findAllByText('The server took too long');
  phone.network.replyDelayMs = 0;
}

test.each([
  ['/shift-type', 'listShiftTypes'],
  ['/off-type', 'listOffTypes'],
])('a new %s takes the name that was retyped', async (at, list) => {
  const { backend, bakery } = await fakeBakery();
  const phone = await launch(backend, { as: bakery.owner, at });
  await fill('Name', 'Trianing');
  await pressUnanswered(phone);
  await fill('Name', 'Training');
  await press('Save');

  await screen.findByText(/type saved/);
  const names = (await bakery.owner.api[list]({})).items.map(({ name }) => name);
  expect(names.filter((name) => name.startsWith('Tr'))).toEqual(['Training']);
});

test('a new company takes the settings that were retyped', async () => {
  const { backend } = await fakeBakery();
  const founder = await signUp(backend, { name: 'Max' });
  const phone = await launch(backend, { as: founder, at: '/new-company' });
  await fill('Company name', 'Mill');
  await pressUnanswered(phone, 'Create company');
  await fill('Currency', 'CHF');
  await press('Create company');

  await screen.findByText('Add your first employee');
  expect((await founder.api.getMe()).company).toMatchObject({ name: 'Mill', currency: 'CHF' });
});

test('a setting that is typed back is saved', async () => {
  const { backend, bakery } = await fakeBakery();
  const phone = await launch(backend, { as: bakery.owner, at: '/company-settings' });
  await fill('Company name', 'Mill');
  await pressUnanswered(phone);
  await fill('Company name', 'Bakery');
  await press('Save');

  await screen.findByText('Settings saved');
  expect((await bakery.owner.api.getMe()).company?.name).toBe('Bakery');
});

test.each([
  ['typed back', () => fill('Hourly rate', '20'), [['2026-04-01', 22]]],
  ['given a later date', () => pick(/^Applies from/, '2026-03-09'), [['2026-03-09', 25]]],
])('a raise that is %s leaves today’s rate as it was', async (_, retype, planned) => {
  const { backend, bakery } = await fakeBakery();
  const { id } = await bakery.add('Ana');
  await bakery.owner.api.changeStaff({ id, hourlyRate: 22, termsFrom: '2026-04-01' });
  const phone = await launch(backend, { as: bakery.owner, at: `/person/${id}/edit` });
  await fill('Hourly rate', '25');
  await press('Time', 'switch');
  await pressUnanswered(phone);
  await retype();
  await press('Time', 'switch');
  await press('Save');

  await screen.findByText('Changes saved');
  const { terms = [], ...ana } = await bakery.owner.api.getStaff({ id });
  expect(ana).toMatchObject({ hourlyRate: 20, perms: { time: false } });
  expect(terms.slice(1).map(({ from, hourlyRate }) => [from, hourlyRate])).toEqual(planned);
});

test('a pay rule that is given a later date does not apply before it', async () => {
  const { backend, bakery } = await fakeBakery();
  const phone = await launch(backend, { as: bakery.owner, at: '/pay-rules' });
  await press('Weekly overtime');
  await press('Use this rule', 'switch');
  await pressUnanswered(phone);
  await pick(/^Applies from/, '2026-03-09');
  await press('Save');

  await screen.findByText('Planned');
  expect((await bakery.owner.api.getMe()).company?.payRules).toMatchObject([
    { weeklyOvertimeHours: null },
    { from: '2026-03-09', weeklyOvertimeHours: 40 },
  ]);
});

test('an entry’s end that is set back is saved', async () => {
  const { backend, bakery } = await fakeBakery();
  const { id } = await bakery.typeEntry(await bakery.add('Bob'), '09:00', '17:00');
  const phone = await launch(backend, { as: bakery.owner, at: `/entry/${id}` });
  await press('Edit entry');
  await pick(/^End time/, '10:00');
  await fill('Reason', 'Came late');
  await pressUnanswered(phone, 'Save entry');
  await pick(/^End time/, '17:00');
  await pick(/^Start time/, '10:00');
  await pressUnanswered(phone, 'Save entry');
  await press('Save entry');

  await screen.findByText('Entry saved');
  const { api } = bakery.owner;
  expect(await api.getEntry({ id })).toMatchObject({
    start: bakery.at('10:00'),
    end: bakery.at('17:00'),
  });
  expect((await api.getEntryHistory({ id })).items).toHaveLength(3);
});

test.each(['17:00', '15:30'])(
  'a missed tap at 17:00, sent again as %s, ends the entry then',
  async (time) => {
    const { backend, bakery } = await fakeBakery();
    await bakery.tap(await bakery.hire('Ana'), '09:00');
    backend.clock.set(bakery.at('2026-03-03 12:00'));
    const phone = await launch(backend, { as: bakery.owner, at: '/needs-review' });
    await press('Add a missed tap');
    await pick(/^Time/, '17:00');
    await pressUnanswered(phone, 'Add tap');
    await pick(/^Time/, time);
    await press('Add tap');

    await screen.findByText('Tap added');
    expect((await bakery.owner.api.listEntries({})).items).toMatchObject([
      { end: bakery.at(`2026-03-02 ${time}`) },
    ]);
  },
);

test.each([
  ['its button is pressed again', () => press('Start recorder')],
  ['another call finds the sign-in ended', () => act(() => router.push('/recorder-list'))],
])('a recorder whose token was lost on its way starts once %s', async (_, goOn) => {
  const { backend, bakery } = await fakeBakery();
  const as = await signInAgain(backend, bakery.owner);
  const tablet = await launch(backend, { as, at: '/recorder-setup' });
  await fill('PIN', RECORDER_PIN);
  await pressUnanswered(tablet, 'Start recorder');
  await goOn();

  await screen.findByText('Tap your phone');
  expect((await bakery.owner.api.listRecorders()).items).toHaveLength(1);
});

test.each(['new', 'edited'])('a %s entry takes the reason that was retyped', async (kind) => {
  const { backend, bakery } = await fakeBakery();
  const bob = await bakery.add('Bob');
  const query =
    kind === 'new'
      ? `staffId=${bob.id}&start=09:00`
      : `id=${(await bakery.typeEntry(bob, '09:00', '17:00')).id}`;
  const phone = await launch(backend, { as: bakery.owner, at: `/entry-editor?${query}` });
  await pick(/^End time/, '15:00');
  await fill(/^Reason/, 'Dentsit');
  await pressUnanswered(phone, 'Save entry');
  await fill(/^Reason/, 'Dentist');
  await press('Save entry');

  await screen.findByText('Entry saved');
  const { api } = bakery.owner;
  const [{ id }] = (await api.listEntries()).items;
  expect((await api.getEntryHistory({ id })).items.at(-1)?.reason).toBe('Dentist');
});
