import { screen } from 'expo-router/testing-library';
import { signUp } from '../../dev/scenario';
import { fakeBakery, fill, launch, press } from './harness';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Zurich' }],
  getLocales: () => [{ currencyCode: null }],
}));

describe('signing in', () => {
  test('bad input is explained beside its field, and nothing is sent', async () => {
    const { backend } = await fakeBakery();
    const phone = await launch(backend);
    await fill('E-mail', 'olivia');
    await press('Sign in');

    expect(await screen.findByText(/Enter an e-mail address/)).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
    expect(phone.network.requests).toEqual([]);

    await fill('E-mail', 'olivia@example.com');
    expect(screen.queryByText(/Enter an e-mail address/)).toBeNull();
  });

  test('a wrong password keeps the form, and the right one opens the app', async () => {
    const { backend, bakery } = await fakeBakery();
    await launch(backend);
    await fill('E-mail', ` ${bakery.owner.email.toUpperCase()} `);
    await fill('Password', 'not the one');
    await press('Sign in');
    expect(await screen.findByText('Wrong e-mail or password.')).toBeVisible();

    await fill('Password', bakery.owner.password);
    await press('Sign in');
    expect(await screen.findByRole('tab', { name: 'Team' })).toBeSelected();
  });

  test('an e-mail that has an account is refused beside its field', async () => {
    const { backend, bakery } = await fakeBakery();
    await launch(backend, { at: '/register' });
    await fill('E-mail', bakery.owner.email);
    await fill('Password', 'long enough');
    await press('Register');

    expect(await screen.findByText(/already has an account/)).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveProp('aria-invalid', true);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
  });
});

describe('getting into a company', () => {
  test('a new company takes the device’s zone and that country’s currency', async () => {
    const { backend } = await fakeBakery();
    const founder = await signUp(backend);
    await launch(backend, { as: founder });
    await press(/Create a company/);
    await fill('Company name', 'Konditorei');
    await press('Create company');

    expect(await screen.findByText('Add your first employee')).toBeVisible();
    expect((await founder.api.getMe()).company).toMatchObject({
      name: 'Konditorei',
      timeZone: 'Europe/Zurich',
      currency: 'CHF',
    });
  });

  test('an invite code is read in any case, after a wrong one was refused', async () => {
    const { backend, bakery } = await fakeBakery();
    const { id } = await bakery.add('Ana');
    const { inviteCode } = await bakery.owner.api.inviteStaff({ id });
    await launch(backend, { as: await signUp(backend) });
    await press(/Enter an invite code/);
    await fill('Invite code', '00000000');
    await press('Join');
    expect(await screen.findByText(/wrong, used or expired/)).toBeVisible();

    await fill('Invite code', ` ${inviteCode.slice(0, 3)} ${inviteCode.slice(3)}`.toLowerCase());
    await press('Join');
    expect(await screen.findByRole('tab', { name: 'My Time' })).toBeSelected();
    expect(await bakery.owner.api.getStaff({ id })).toMatchObject({ status: 'linked' });
  });

  test('an archived person is told so, and gets back in once restored', async () => {
    const { backend, bakery } = await fakeBakery();
    const ana = await bakery.hire('Ana');
    await bakery.owner.api.archiveStaff({ id: ana.id });
    const phone = await launch(backend, { as: ana });
    expect(await screen.findByText(/Your staff record is archived/)).toBeVisible();

    await phone.wait(1000);
    await bakery.owner.api.restoreStaff({ id: ana.id });
    await press('Check again');
    expect(await screen.findByRole('tab', { name: 'My Time' })).toBeVisible();
  });
});

test('company settings find a zone by city, and undo nothing that changed meanwhile', async () => {
  const { backend, bakery } = await fakeBakery();
  const { id } = bakery.company;
  await launch(backend, { as: bakery.owner, at: '/company-settings' });
  await press(/^Time zone/);
  await bakery.owner.api.changeCompany({ id, name: 'Corner Bakery' });
  await fill('Search', 'koln');
  await press(/Europe\/Berlin/, 'radio');
  await press('Save');

  expect(await screen.findByText('Settings saved')).toBeVisible();
  expect(await bakery.owner.api.getCompany({ id })).toMatchObject({
    name: 'Corner Bakery',
    timeZone: 'Europe/Berlin',
  });
});

test('the appearance is dark until another is chosen, and the choice outlives a restart', async () => {
  const { backend, bakery } = await fakeBakery();
  const phone = await launch(backend, { as: bakery.owner, at: '/account' });
  const title = () => screen.findByRole('heading', { name: 'Account' });
  expect(await title()).toHaveStyle({ color: '#FFFFFF' });

  await press(/Light/, 'radio');
  await phone.restart('/account');
  expect(await title()).toHaveStyle({ color: '#11181C' });
});

test('signing out ends the token and leaves nothing of the company on the device', async () => {
  const { backend, bakery } = await fakeBakery();
  await bakery.add('Ana Silva');
  const phone = await launch(backend, { as: bakery.owner, at: '/team' });
  await screen.findByText('Ana Silva');
  await phone.wait(2000);
  expect(await phone.storage.plain.getItem('queries')).toContain('Ana Silva');

  await press('More', 'tab');
  await press(/Sign out/);
  await screen.findByLabelText('Password');
  await phone.wait(2000);
  expect(String(await phone.storage.plain.getItem('queries'))).not.toMatch(
    /Ana Silva|Bakery|Olivia/,
  );
  expect(await phone.storage.secret.getItem('sign-in')).not.toContain(bakery.owner.token);
  await expect(bakery.owner.api.getMe()).rejects.toMatchObject({ status: 401 });
});
