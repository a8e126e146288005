import { screen } from 'expo-router/testing-library';
import { openRota } from '../support/rota';
import { fakeBakery, fill, launch, press } from './harness';

const card = (name) => screen.findByRole('button', { name });

test('Today sets everyone against the schedule, and follows the door by itself', async () => {
  const { backend, bakery } = await fakeBakery();
  const rota = await openRota(bakery);
  const [ana, ben] = [await bakery.hire('Ana'), await bakery.hire('Ben')];
  const [eve, fay] = [await bakery.add('Eve'), await bakery.add('Fay')];
  await rota.plan(ana, { Morning: [2] });
  await rota.plan(ben, { Morning: [2] });
  await rota.plan(await bakery.add('Cy'), { Night: [1] });
  await rota.plan(await bakery.add('Di'), { Night: [2] });
  await bakery.typeEntry(eve, '03:00', '07:00');
  const { id } = await bakery.owner.api.fileLeave({
    staffId: fay.id,
    offTypeId: (await rota.readTypes()).offs[0].id,
    from: '2026-03-02',
    to: '2026-03-02',
  });
  await bakery.owner.api.decideLeave({ id, status: 'approved' });
  await bakery.tap(ana, '08:10');
  const phone = await launch(backend, { as: bakery.owner, at: '/time' });

  expect(await card('Ana')).toHaveTextContent(/Since 8:10\sAM.*Morning.*2 h 10 min late/);
  expect(await card('Ben')).toHaveTextContent(/2 h 10 min late/);
  expect(await card('Cy')).toHaveTextContent(/Absent/);
  expect(await card('Di')).toHaveTextContent(/Due 9:00\sPM/);
  expect(await card('Eve')).toHaveTextContent(/Left 7:00\sAM/);
  expect(await card('Fay')).toHaveTextContent(/On leave/);

  await bakery.tap(ben);
  await phone.wait(3000);
  expect(await screen.findByLabelText('In: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Late: 0')).toBeOnTheScreen();
});

test('of 500 people Today mounts a screenful, and finds any by name', async () => {
  const { backend, bakery } = await fakeBakery();
  const people = Array.from({ length: 500 }, (_, n) => ({
    staffId: String(n),
    name: `Baker ${n}`,
    status: 'in',
    at: bakery.at('07:00'),
    entryId: null,
    shift: null,
    lateSeconds: 0,
  }));
  const wire = async (request) => {
    const reply = await backend.wire(request);
    return request.path === '/attendance/today' ? { ...reply, body: { people } } : reply;
  };
  await launch({ ...backend, wire }, { as: bakery.owner, at: '/time' });
  expect((await screen.findAllByText(/^Baker \d/)).length).toBeLessThan(40);
  await fill('Search by name', '499');
  expect(await screen.findByText('Baker 499')).toBeOnTheScreen();
});

test('the report shows a plan only where there is one', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.add('Ana');
  await (await openRota(bakery)).plan(ana, { Morning: [2] });
  await bakery.typeEntry(ana, '06:00', '15:00');
  await bakery.typeEntry(ana, '2026-02-24 06:00', '10:00');
  await launch(backend, { as: bakery.owner, at: '/time' });
  await press('Report', 'tab');
  expect(await screen.findByText('9 h of 7.5 h planned')).toBeOnTheScreen();
  expect(await card('Ana')).toHaveTextContent(/7\.5 h planned \(\+1\.5 h\)/);

  await press('Previous week');
  await screen.findByLabelText('Worked: 4 h');
  expect(screen.queryByText(/planned/)).toBeNull();
});

test('Fill from schedule writes only the shifts that the preview leaves on', async () => {
  const { backend, bakery } = await fakeBakery();
  const bob = await bakery.add('Bob');
  await (await openRota(bakery)).plan(bob, { Morning: [2, 3, 4, 5] });
  await bakery.typeEntry(bob, '06:00', '07:00');
  backend.clock.set(bakery.at('2026-03-05 13:59'));
  await launch(backend, { as: bakery.owner, at: '/time' });
  await press('Bob');
  await press('Fill from schedule');
  expect(await screen.findByText('This day already has an entry.')).toBeOnTheScreen();
  expect(screen.getByText('This shift is not over yet.')).toBeOnTheScreen();

  await press('Wed, Mar 4 · Morning', 'switch');
  backend.clock.set(bakery.at('14:01'));
  await press('Add 1 shift');
  expect(await screen.findByText('7 h 30 min')).toBeOnTheScreen();
  const { items } = await bakery.owner.api.listEntries();
  expect(items.map(({ workDate }) => workDate)).toEqual(['2026-03-03', '2026-03-02']);
});

test('unworked hours are a shortfall only once their shift is over', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.add('Ana');
  await (await openRota(bakery)).plan(ana, { Morning: [2, 3, 9, 10] });
  backend.clock.set(bakery.at('2026-03-09 15:00'));
  for (const day of ['02', '09']) await bakery.typeEntry(ana, `2026-03-${day} 06:00`, '14:00');
  await launch(backend, { as: bakery.owner, at: '/time' });
  await press('Report', 'tab');
  expect(await screen.findByText('7.5 h to go')).toBeOnTheScreen();
  expect(screen.getByText('15 h planned (+0.5 h so far)')).toBeOnTheScreen();
  await press('Previous week');
  expect(await screen.findByText('−7 h')).toBeOnTheScreen();
});

async function forgottenNight() {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  await (await openRota(bakery)).plan(ana, { Night: [2] });
  const { entryId } = await bakery.tap(ana, '21:00');
  backend.clock.set(bakery.at('2026-03-03 15:00'));
  return { backend, bakery, ana, at: `/entry/${entryId}` };
}

test('My Time leads to a missing clock-out, whose request offers the planned end', async () => {
  const { backend, bakery, ana } = await forgottenNight();
  await launch(backend, { as: ana });
  await press('1 shift without a clock-out');
  await press('I forgot to clock out');
  await press('Send request');
  await screen.findByText('Request sent');
  expect((await ana.api.listCorrections()).items).toMatchObject([
    { wanted: { end: bakery.at('2026-03-03 06:00') } },
  ]);
});

test('editing a missing clock-out offers the planned end, also on the next morning', async () => {
  const { backend, bakery, ana, at } = await forgottenNight();
  await launch(backend, { as: bakery.owner, at });
  expect(await screen.findByText(/planned to end at 6:00\sAM/)).toBeOnTheScreen();
  await press('Edit entry');
  await press('Save entry');
  const { items } = await ana.api.listEntries({ from: '2026-03-02', to: '2026-03-02' });
  expect(items).toMatchObject([{ end: bakery.at('2026-03-03 06:00') }]);
});
