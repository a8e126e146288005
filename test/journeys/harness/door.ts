import { expect, type Page } from '@playwright/test';
import { RECORDER_PIN } from '../../../dev/scenario';

/** Makes a recorder of a device that a manager is signed in on. This ends that sign-in. */
export async function startRecorder(page: Page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Recorder mode/ }).click();
  await page.getByLabel('PIN').fill(RECORDER_PIN);
  await page.getByRole('button', { name: 'Start recorder' }).click();
  await expect(page.getByText('Tap your phone')).toBeVisible();
  // Only with the roster stored can it name people offline.
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('roster')));
  return page;
}
