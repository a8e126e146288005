import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { signInAgain } from '../../dev/scenario';
import { fakeBakery, fill, launch, press } from './harness';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    return { uri: `${folder}/${name}`, write: jest.fn() };
  },
}));

async function ownerAt(at) {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const tablet = await signInAgain(backend, bakery.owner);
  const phone = await launch(backend, { as: bakery.owner, at });
  return { backend, owner: bakery.owner, ana, tablet, phone };
}

test('a wrong current password is shown beside its field, and the user carries on', async () => {
  const { backend, owner } = await ownerAt('/account');
  await press(/Change password/);
  await fill('Current password', 'wrong');
  await fill('New password', 'pumpernickel');
  await press('Save password');
  expect(await screen.findByText('This is not your password.')).toBeVisible();
  await fill('Current password', owner.password);
  await press('Save password');
  expect(await screen.findByText('Appearance')).toBeVisible();
  await signInAgain(backend, { ...owner, password: 'pumpernickel' });
});

test('a changed e-mail leads on to confirming it', async () => {
  const { owner } = await ownerAt('/account');
  await press(/Change e-mail/);
  await fill('New e-mail', 'olivia@example.org');
  await fill('Your password', owner.password);
  await press('Save e-mail');
  expect(await screen.findByText('We will send a code to olivia@example.org.')).toBeVisible();
});

test('signing out other devices needs a connection', async () => {
  const { phone, tablet } = await ownerAt('/account');
  await press(/Sign out other devices/);
  phone.network.online = false;
  await press('Sign them out');
  expect(await screen.findAllByText('Connection needed')).not.toHaveLength(0);
  phone.network.online = true;
  await press('Sign them out');
  expect(await screen.findByText('None')).toBeVisible();
  await expect(tablet.api.getMe()).rejects.toMatchObject({ status: 401 });
});

test('an owner hands the company over, and only then deletes their account', async () => {
  const { owner, ana } = await ownerAt('/more');
  await press(/^Account/);
  await press('Delete my account');
  await press('Go to Ownership and data');
  await press(/Hand over the company/);
  await press(/New owner/);
  await press(/Ana/, 'radio');
  await fill('Your password', owner.password);
  await press('Hand over');
  expect((await ana.api.getMe()).staff.isOwner).toBe(true);
  await screen.findByText('Recorder mode');
  await waitFor(() => expect(screen.queryByText('Ownership and data')).not.toBeOnTheScreen());

  await press(/^Account/);
  await press('Delete my account');
  await fill('Your password', owner.password);
  await press('Delete account');
  expect(await screen.findByText('Forgot password?')).toBeVisible();
  expect((await ana.api.getStaff({ id: owner.id })).userId).toBeNull();
});

test('an owner downloads the data, then deletes the company', async () => {
  const { owner, ana } = await ownerAt('/more');
  await press(/Ownership and data/);
  await press(/Download all data/);
  await fill('Your password', owner.password);
  await press('Download');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/tallyshift-data-2026-03-02.zip',
    expect.objectContaining({ mimeType: 'application/zip' }),
  );

  await press(/Delete the company/);
  await press('Delete everything');
  expect(await screen.findByText('Enter your password.')).toBeVisible();
  await fill('Your password', owner.password);
  await press('Delete everything');
  expect(await screen.findByText('Create a company')).toBeVisible();
  expect((await ana.api.getMe()).company).toBeNull();
});
