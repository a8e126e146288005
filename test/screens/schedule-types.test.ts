import { screen } from 'expo-router/testing-library';
import { withShifts } from '../support/usual-shifts';
import { fakeBakery, fill, launch, pick, press } from './harness';

test('one press adds the usual shifts and opens the grid', async () => {
  const { backend, bakery } = await fakeBakery();
  await launch(backend, { as: bakery.owner, at: '/schedule' });
  expect(await screen.findByText('No shifts yet')).toBeOnTheScreen();
  await press('Add Morning, Day and Night');
  expect(await screen.findByText('On shift')).toBeOnTheScreen();
  const { items } = await bakery.owner.api.listShiftTypes({});
  expect(items.map(({ name }) => name)).toEqual(['Morning', 'Day', 'Night']);
});

test('days off show in the grid before there is any shift type', async () => {
  const { backend, bakery } = await fakeBakery();
  const { api, id: staffId } = bakery.owner;
  const [vacation] = (await api.listOffTypes({})).items;
  await api.saveCells({
    cells: [{ staffId, date: '2026-03-04', kind: 'off', typeId: vacation.id }],
  });
  await launch(backend, { as: bakery.owner, at: '/schedule' });
  expect(await screen.findByLabelText('Olivia, Wed, Mar 4: Vacation')).toBeOnTheScreen();
  expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
});

test('an overnight shift is added once its break fits', async () => {
  const { backend, bakery } = await fakeBakery();
  await launch(backend, { as: bakery.owner, at: '/more' });
  await press(/^Shift types/);
  await press('Add shift type');
  await fill('Name', 'Ovens');
  await pick(/^Start/, '23:00');
  await pick(/^End/, '04:00');
  await press('Teal', 'radio');
  await fill('Unpaid break', '300');
  await press('Save');
  expect(await screen.findByText('The break must be shorter than the shift.')).toBeOnTheScreen();

  await fill('Unpaid break', '30');
  await press('Save');
  expect(await screen.findByText(/next day · 4 h 30 min/)).toBeOnTheScreen();
  expect((await bakery.owner.api.listShiftTypes({})).items).toMatchObject([
    { name: 'Ovens', start: '23:00', end: '04:00', unpaidBreakMin: 30, colour: '#0E7C86' },
  ]);
});

test('an unused type is deleted, and one in use is archived and can be restored', async () => {
  const { backend, bakery } = await fakeBakery();
  await (await withShifts(bakery)).set(bakery.owner, '2026-03-03', 'Night');
  await launch(backend, { as: bakery.owner, at: '/schedule-types' });
  for (const name of [/Morning/, /Night/]) {
    await press(name);
    await press('Delete this type');
    await press('Delete');
  }
  expect(await screen.findByText('Archived')).toBeOnTheScreen();
  await press(/next day/);
  await press('Restore');
  await screen.findByText('Delete this type');
  expect((await bakery.owner.api.listShiftTypes({})).items).toMatchObject([
    { name: 'Night', archived: false },
  ]);
});

test('someone who manages only leave edits day-off types, and no shifts', async () => {
  const { backend, bakery } = await fakeBakery();
  const lena = await bakery.hire('Lena', { perms: { leave: true } });
  await launch(backend, { as: lena, at: '/more' });
  await screen.findByText('Day-off types');
  expect(screen.queryByText('Shift types')).toBeNull();
  await press(/^Day-off types/);
  await press('Vacation');
  await fill('Yearly allowance', '22,5');
  await press('Save');
  expect(await screen.findByText('Paid · 22.5 days a year')).toBeOnTheScreen();
});
