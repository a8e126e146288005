import { expect, type Page } from '@playwright/test';

/** Asks for Monday 9 to Wednesday 11 March in the open form. */
export async function askForThreeDays(page: Page) {
  await page.getByLabel('From', { exact: true }).fill('2026-03-09');
  await page.getByLabel('To', { exact: true }).fill('2026-03-11');
  await expect(page.getByText('Counts as 3 days')).toBeVisible();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Request sent')).toBeVisible();
}

/** Approves the one request in view. */
export async function approveShown(page: Page) {
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByRole('button', { name: 'Approve leave' }).click();
  await expect(page.getByText('Leave approved')).toBeVisible();
}
