import { signInAgain } from '../../dev/scenario';
import { codeMailedTo, otherThan } from '../support/mailbox';
import { expect, test } from './harness';

test('a forgotten password is replaced with a mailed code, which signs the old phone out', async ({
  backend,
  bakery,
  openDevice,
}) => {
  const ana = await bakery.hire('Ana');
  const expectedErrors = /status of 401/;
  const oldPhone = await openDevice({ as: ana, expectedErrors });
  await expect(oldPhone).toHaveURL('/my-time');

  const phone = await openDevice({ expectedErrors });
  const press = (name) => phone.getByRole('button', { name }).click();
  await phone.getByLabel('E-mail').fill(ana.email);
  await press('Forgot password?');
  await press('Send code');
  await phone.getByLabel('New password').fill('pumpernickel');
  const code = await codeMailedTo(backend, ana.email);
  const codeField = phone.getByRole('textbox', { name: 'Code' });
  await codeField.fill(otherThan(code));
  await press('Save and sign in');
  await expect(phone.getByText('This code is wrong')).toBeVisible();
  await codeField.fill(` ${code} `);
  await press('Save and sign in');
  await expect(phone).toHaveURL('/my-time');
  await signInAgain(backend, { ...ana, password: 'pumpernickel' });

  await oldPhone.reload();
  await expect(oldPhone).toHaveURL('/sign-in');
});
