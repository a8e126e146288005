import { act, fireEvent, screen } from 'expo-router/testing-library';
import { withShifts } from '../support/usual-shifts';
import { fakeBakery, launch, press } from './harness';

async function bakeryWithShifts() {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const open = () => launch(backend, { as: bakery.owner, at: '/schedule' });
  return { bakery, ana, open, ...(await withShifts(bakery)) };
}

const anaOn = (day) => new RegExp(`^Ana, \\w+, Mar ${day}:`);

async function paint(type, ...days) {
  await press(type, 'radio');
  for (const day of days) await press(anaOn(day));
}

test('a cell is assigned in its sheet, and is a draft until it is saved', async () => {
  const { ana, open, savedFor } = await bakeryWithShifts();
  await open();
  await press(anaOn(3));
  await press(/next day/, 'radio');
  expect(screen.getByLabelText('Ana, Tue, Mar 3: Night. Unsaved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tue, Mar 3: 1 on shift')).toBeOnTheScreen();
  expect(await savedFor(ana)).toEqual({});

  await press('Save 1 change');
  expect(
    await screen.findByLabelText('Ana: 8 h, has not seen the latest change'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Ana, Tue, Mar 3: Night')).toBeOnTheScreen();
  expect(await savedFor(ana)).toEqual({ 3: 'Night' });
});

test('holding a cell paints up to it, a week is copied, and Undo takes the copy back', async () => {
  await (await bakeryWithShifts()).open();
  await paint('Morning', 2);
  await act(async () =>
    fireEvent(screen.getByLabelText(anaOn(6)), 'longPress', { nativeEvent: {} }),
  );
  await press('Copy a week');
  expect(screen.queryByText(/^Replaces/)).toBeNull();
  await press('Copy to 17 days');
  expect(screen.getByLabelText('Ana: 176 h')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Save 5 changes')).toBeOnTheScreen();
});

test('a copy says how many planned days it would replace', async () => {
  const { ana, open, set } = await bakeryWithShifts();
  await set(ana, '2026-03-23', 'Night');
  await set(ana, '2026-03-24', 'Night');
  await open();
  await paint('Morning', 2);
  await press('Copy a week');
  expect(screen.getByText('Replaces or clears 2 planned days')).toBeOnTheScreen();
});

test('four on and four off runs to the end of the month', async () => {
  const { ana, open, savedFor } = await bakeryWithShifts();
  await open();
  for (const name of [
    anaOn(5),
    'Repeat a pattern',
    'Fewer days on',
    'More days off',
    'More days off',
    'Fill 15 days',
    'Save 15 changes',
  ])
    await press(name);
  await screen.findByLabelText('Ana, Thu, Mar 5: Morning');
  expect(Object.keys(await savedFor(ana)).join()).toBe('5,6,7,8,13,14,15,16,21,22,23,24,29,30,31');
});

test('a draft with a warning survives a failed save, and is saved on the next try', async () => {
  const { ana, open, set, savedFor } = await bakeryWithShifts();
  await set(ana, '2026-02-28', 'Night');
  const phone = await open();
  await paint('Morning', 1);
  phone.network.online = false;
  await press('Save 1 change');
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();

  phone.network.online = true;
  await press('Retry');
  expect(
    await screen.findByLabelText('Ana, Sun, Mar 1: Morning. No rest after the shift of Feb 28'),
  ).toBeOnTheScreen();
  expect(await savedFor(ana)).toEqual({ 1: 'Morning' });
});

test('leaving asks first, and can stay, save or discard', async () => {
  const { ana, open, savedFor } = await bakeryWithShifts();
  await open();
  await paint('Morning', 3);
  await press('More', 'tab');
  await press('Keep editing');
  expect(screen).toHavePathname('/schedule');

  await press('More', 'tab');
  await press('Save and continue');
  expect(await screen.findByText('Company settings')).toBeOnTheScreen();

  await press('Schedule', 'tab');
  await press(anaOn(4));
  await press(/^Ana: /);
  await press('Discard');
  expect(screen).toHavePathname(`/planner/${ana.id}`);
  expect(await savedFor(ana)).toEqual({ 3: 'Morning' });
});

test('keeping the other manager’s cell saves the rest', async () => {
  const { ana, open, set, savedFor } = await bakeryWithShifts();
  await open();
  await paint('Morning', 3, 6);
  await set(ana, '2026-03-03', 'Night');
  await press('Save 2 changes');
  await press('Keep theirs');
  expect(await screen.findByLabelText('Ana, Fri, Mar 6: Morning')).toBeOnTheScreen();
  expect(await savedFor(ana)).toEqual({ 3: 'Night', 6: 'Morning' });
});

test('changes to a type that was deleted meanwhile can be removed, and the rest saved', async () => {
  const { bakery, ana, open, idOf, savedFor } = await bakeryWithShifts();
  await open();
  await paint('Night', 3);
  await paint('Morning', 6);
  await bakery.owner.api.deleteShiftType({ id: idOf('Night') });
  await press('Save 2 changes');
  await press('Remove');
  await press('Save 1 change');
  await screen.findByLabelText('Ana, Fri, Mar 6: Morning');
  expect(await savedFor(ana)).toEqual({ 6: 'Morning' });
});

test('the sheet of approved leave leads to its request, and offers nothing else', async () => {
  const { bakery, ana, open, idOf } = await bakeryWithShifts();
  const { body } = await ana.send('POST', '/leave-requests', {
    offTypeId: idOf('Vacation'),
    from: '2026-03-04',
    to: '2026-03-04',
  });
  await bakery.owner.send('PATCH', `/leave-requests/${body.id}`, { status: 'approved' });
  await open();
  await press('Ana, Wed, Mar 4: Vacation. Approved leave');
  expect(screen.queryByText('Clear')).toBeNull();
  await press('Open the request');
  expect(await screen.findByText('Revoke')).toBeOnTheScreen();
});

test('a draft outlives the app, opens on its month, and still notices another manager', async () => {
  const { ana, open, set } = await bakeryWithShifts();
  const phone = await open();
  await press('Next month');
  await press('Night', 'radio');
  await press(/^Ana, Thu, Apr 2:/);
  await set(ana, '2026-04-02', 'Morning');

  await phone.restart('/schedule');
  expect(await screen.findByLabelText('Ana, Thu, Apr 2: Night. Unsaved')).toBeOnTheScreen();
  await press('Save 1 change');
  await press('Save mine over theirs');
  await screen.findByLabelText('Ana, Thu, Apr 2: Night');

  await phone.restart('/schedule');
  expect(await screen.findByLabelText(anaOn(3))).toBeOnTheScreen();
  expect(screen.queryByText(/^Save \d/)).toBeNull();
});

test('a draft leaves the device with its sign-in', async () => {
  const { bakery, ana, open } = await bakeryWithShifts();
  const phone = await open();
  const kept = () => phone.storage.plain.getItem('schedule-draft');
  await paint('Night', 3);
  expect(await kept()).toContain(ana.id);
  await bakery.owner.api.logout();
  await phone.restart('/schedule');
  await screen.findByLabelText('Password');
  expect(await kept()).not.toContain(ana.id);
});
