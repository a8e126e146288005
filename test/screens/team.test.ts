import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { initials } from '@/components/ui';
import { fakeBakery, fill, launch, pick, press } from './harness';

jest.mock('@/lib/addresses', () => ({ appAddress: 'https://time.example.com' }));

/** The owner's phone, at an address that may hold Ana's id. */
async function ownerAt(address: string, { linked = false } = {}) {
  const { backend, bakery } = await fakeBakery();
  const { id } = await (linked ? bakery.hire('Ana') : bakery.add('Ana'));
  const { api } = bakery.owner;
  const open = () => launch(backend, { as: bakery.owner, at: address.replace(':id', id) });
  return { bakery, api, id, open, stored: () => api.getStaff({ id }) };
}

describe('the list', () => {
  test('shows role, status and rate, and searches without regard to accents', async () => {
    const { bakery, open } = await ownerAt('/team');
    await bakery.hire('Žofia Černá', { hourlyRate: 16.125, perms: { time: true } });
    await open();
    await fill('Search by name', 'cerna');

    expect(await screen.findByRole('button', { name: /Žofia/ })).toHaveTextContent(
      /Delegate: Time.*Linked.*\$16\.125\/h/,
    );
    expect(screen.queryByText('Ana')).toBeNull();
  });

  test.each([
    ['ana maria silva', 'AS'],
    ['Jean-Luc Picard', 'JP'],
    ['Ana (weekends)', 'A'],
    ['Bob Ruiz - baker', 'BR'],
  ])('gives %s the initials %s', (name, letters) => expect(initials(name)).toBe(letters));

  test('mounts only what is in view, and reaches past the first page', async () => {
    const { bakery, open } = await ownerAt('/team');
    for (let number = 100; number <= 600; number++) await bakery.add(`Baker ${number}`);
    await open();
    expect((await screen.findAllByText(/^Baker \d/)).length).toBeLessThan(40);

    await fill('Search by name', '600');
    expect(await screen.findByText('Baker 600')).toBeVisible();
  });
});

describe('a new employee', () => {
  test('is saved with a decimal comma and a permission', async () => {
    const { api, open } = await ownerAt('/team');
    await open();
    await press('Add employee');
    await fill('Name', 'Bob');
    await fill('Hourly rate', 'lots');
    await press('Save');
    expect(await screen.findByText('Enter a number.')).toBeVisible();

    await fill('Hourly rate', '18,50');
    await press('Leave', 'switch');
    await press('Save');
    expect(await screen.findByRole('button', { name: 'Invite' })).toBeVisible();
    expect((await api.listStaff({})).items.find(({ name }) => name === 'Bob')).toMatchObject({
      hourlyRate: 18.5,
      overtimeMultiplier: 1.5,
      dailyNormHours: 8,
      perms: { time: false, schedule: false, leave: true },
    });
  });

  test('takes a rate from an Arabic number pad, and is saved by the return key', async () => {
    const { api, open } = await ownerAt('/person/new');
    await open();
    await fill('Name', 'Bob');
    await fill('Hourly rate', '١٨٫٥');
    fireEvent(screen.getByLabelText('Hourly rate'), 'submitEditing');

    await screen.findByText('Added to the team');
    expect((await api.listStaff({})).items[1]).toMatchObject({ name: 'Bob', hourlyRate: 18.5 });
  });

  test('is not discarded without a question', async () => {
    await (await ownerAt('/team')).open();
    await press('Add employee');
    await fill('Name', 'Bob');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bob');

    await press('Back');
    await press('Discard');
    expect(screen).toHavePathname('/team');
  });
});

describe('terms', () => {
  test('a raise applies from its date, and leaves a planned norm alone', async () => {
    const { api, id, open, stored } = await ownerAt('/person/:id/edit');
    await api.changeStaff({ id, dailyNormHours: 6, termsFrom: '2026-05-01' });
    const phone = await open();
    await fill('Hourly rate', '22');
    fireEvent(screen.getByLabelText('Hourly rate'), 'submitEditing');
    await phone.wait(100);
    await pick(/^Applies from/, '2026-04-01');
    await press('Save');

    expect(await screen.findByText('From Apr 1, 2026')).toBeVisible();
    expect((await stored()).terms).toMatchObject([
      { hourlyRate: 20, dailyNormHours: 8 },
      { from: '2026-04-01', hourlyRate: 22, dailyNormHours: 8 },
      { from: '2026-05-01', hourlyRate: 22, dailyNormHours: 6 },
    ]);
  });

  test('a mistyped rate is corrected from the beginning', async () => {
    const { open, stored } = await ownerAt('/person/:id/edit');
    await open();
    await fill('Hourly rate', '21');
    await press('From the beginning', 'switch');
    await press('Save');

    await screen.findByText('Changes saved');
    expect((await stored()).terms).toMatchObject([{ hourlyRate: 21 }]);
  });

  test('a planned raise is taken back from its row in the history', async () => {
    const { api, id, open, stored } = await ownerAt('/person/:id');
    await api.changeStaff({ id, hourlyRate: 25, termsFrom: '2026-04-01' });
    await open();
    await press(/From Apr 1, 2026/);
    expect(await screen.findByDisplayValue('25')).toBeVisible();
    await fill('Hourly rate', '20');
    await press('Save');

    await screen.findByText('Changes saved');
    expect((await stored()).terms).toMatchObject([{ hourlyRate: 20 }]);
  });
});

test('an invitation has the code and the app’s address, and reopening it keeps the code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { open, stored } = await ownerAt('/person/:id');
  await open();
  await press('Invite');
  await press('Share');
  const { inviteCode } = await stored();
  const code = inviteCode.replace(/^..../, '$&-');
  expect(share.mock.calls[0][0].message).toMatch(
    new RegExp(`Bakery.*https://time.example.com.*${code}.*Mar 16`, 's'),
  );

  await press('Close');
  await press('Invite');
  expect(await screen.findByText(code)).toBeVisible();
  expect(await stored()).toMatchObject({ inviteCode });
});

test('a wrongly linked person is unlinked, and can be invited again', async () => {
  const { open, stored } = await ownerAt('/person/:id', { linked: true });
  await open();
  await press(/Unlink account/);
  await press('Unlink');

  expect(await screen.findByRole('button', { name: 'Invite' })).toBeVisible();
  expect(await stored()).toMatchObject({ status: 'invited', userId: null });
});

test('archiving asks first, moves the person to the archive, and can be undone', async () => {
  const { open, stored } = await ownerAt('/person/:id');
  await open();
  await press(/Archive employee/);
  expect(await stored()).toMatchObject({ status: 'invited' });
  await press('Archive');
  await screen.findByText('Moved to the archive');
  await press('Back');
  await screen.findByText('Olivia');
  expect(screen.queryByText('Ana')).toBeNull();

  await press(/Archived/, 'radio');
  await press(/Ana/);
  await press('Restore');
  await screen.findByText('Back on the team');
  expect(await stored()).toMatchObject({ status: 'invited' });
});

test('a permission is saved as it is switched, and switches back if it was not', async () => {
  const { open, stored } = await ownerAt('/permissions');
  const phone = await open();
  await press(/Ana/);
  await press('Time', 'switch');
  await phone.wait(100);
  phone.network.online = false;
  await press('Leave', 'switch');
  await phone.wait(100);

  expect(screen.getByRole('switch', { name: 'Time' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Leave' })).not.toBeChecked();
  expect((await stored()).perms).toEqual({ time: true, schedule: false, leave: false });
});
