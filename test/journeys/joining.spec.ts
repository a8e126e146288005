import type { Page } from '@playwright/test';
import { expect, test } from './harness';

async function register(page: Page, name: string) {
  await page.getByRole('button', { name: 'New here? Register' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${name}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill('rye and spelt');
  await page.getByRole('button', { name: 'Register', exact: true }).click();
}

test('acceptance check 1: a new company opens on an empty Team list', async ({ openDevice }) => {
  const phone = await openDevice();
  await register(phone, 'Olivia');
  await phone.getByText('Create a company', { exact: true }).click();
  await phone.getByRole('textbox', { name: 'Company name' }).fill('Bakery');
  await phone.getByRole('button', { name: 'Create company' }).click();

  await expect(phone).toHaveURL('/team');
  await expect(phone.getByRole('tab', { name: 'Team', selected: true })).toBeVisible();
  await expect(phone.getByText('Add your first employee')).toBeVisible();
});

test('acceptance check 2: Ana joins by her invite code and has only the My tabs', async ({
  bakery,
  openDevice,
}) => {
  const owner = await openDevice({ as: bakery.owner });
  await owner.getByRole('button', { name: 'Add employee' }).click();
  await expect(owner.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await owner.keyboard.type('Ana\n20\n');
  await owner.getByRole('button', { name: 'Invite', exact: true }).click();
  const code = await owner.getByText(/^[A-Z0-9]{4}-[A-Z0-9]{4}$/).innerText();

  const ana = await openDevice();
  await register(ana, 'Ana');
  await ana.getByText('Enter an invite code').click();
  await ana.getByRole('textbox', { name: 'Invite code' }).pressSequentially(code.toLowerCase());
  await ana.getByRole('button', { name: 'Join' }).click();
  await expect(ana.getByRole('tab')).toHaveText([/My Time/, /My Schedule/, /My Leave/]);

  await owner.goto('/team');
  const card = owner.getByRole('button', { name: /Ana/ });
  await expect(card).toContainText('Linked');
  await expect(card).toContainText('$20.00');
});
