import { screen, waitFor } from 'expo-router/testing-library';
import { signInAgain, signUp } from '../../dev/scenario';
import { codeMailedTo, otherThan } from '../support/mailbox';
import { fakeBakery, fill, launch, press } from './harness';

async function joinAsAna() {
  const { backend, bakery } = await fakeBakery();
  const { inviteCode } = await bakery.owner.api.inviteStaff({ id: (await bakery.add('Ana')).id });
  const ana = await signUp(backend);
  const phone = await launch(backend, { as: ana, at: '/join' });
  await fill('Invite code', inviteCode);
  await press('Join');
  return { backend, ana, phone };
}

test('a code signs in without a password, and another can be had after a minute', async () => {
  const { backend, bakery } = await fakeBakery();
  const { email } = bakery.owner;
  const phone = await launch(backend);
  await fill('E-mail', email);
  await press('Mail me a code');
  await press('Send code');
  await fill('Code', otherThan(await codeMailedTo(backend, email)));
  await press('Sign in');
  expect(await screen.findByText(/This code is wrong/)).toBeVisible();
  expect(screen.queryByText('Send a new code')).toBeNull();

  await phone.wait(61_000);
  await press('Send a new code');
  expect(await backend.mailsTo(email)).toHaveLength(2);
  await fill('Code', await codeMailedTo(backend, email));
  await press('Sign in');
  expect(await screen.findByText('Add your first employee')).toBeVisible();
  await signInAgain(backend, bakery.owner);
});

test('joining leads straight to the clock, beside an offer to confirm the address', async () => {
  const { backend, ana } = await joinAsAna();
  expect(await screen.findByText('Hold near recorder')).toBeVisible();
  await press(/^Confirm your e-mail/);
  await press('Send code');
  await fill('Code', await codeMailedTo(backend, ana.email));
  await press('Confirm');
  await screen.findByText('Hold near recorder');
  await waitFor(() => expect(screen.queryByText('Confirm your e-mail')).not.toBeOnTheScreen());

  await press(/^Account/);
  await press('Mail unread notifications', 'switch');
  expect(await ana.api.getOwnAccount()).toMatchObject({ emailConfirmed: true, mailCopies: false });
});

test('the offer stays away once it is declined, and Account still has it', async () => {
  const { phone } = await joinAsAna();
  await press('Later');
  await phone.restart();
  await screen.findByText('Hold near recorder');
  expect(screen.queryByText('Confirm your e-mail')).toBeNull();
  await press(/^Account/);
  expect(await screen.findByText('Confirm your e-mail')).toBeVisible();
});

test('an owner confirms their own address on the way to mailing an invite', async () => {
  const { backend, bakery } = await fakeBakery();
  const { id } = await bakery.add('Bob');
  await launch(backend, { as: bakery.owner, at: `/person/${id}` });
  await press(/^Invite/);
  await press('Send by e-mail');
  await press('Confirm e-mail');
  await press('Send code');
  await fill('Code', await codeMailedTo(backend, bakery.owner.email));
  await press('Confirm');
  await fill('Their e-mail', ' Bob@Example.com');
  await press('Send invitation');
  const { inviteCode } = await bakery.owner.api.getStaff({ id });
  expect(await codeMailedTo(backend, 'bob@example.com')).toBe(inviteCode);
});
