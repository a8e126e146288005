import { expect, test } from './harness';
import { startRecorder } from './harness/door';

test('the browser’s Back asks before it discards a form', async ({ bakery, openDevice }) => {
  const page = await openDevice({ as: bakery.owner });
  await page.getByRole('button', { name: 'Add employee' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana');
  // `goBack` would wait for a navigation that is held back.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  const pressBack = () =>
    browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });

  await pressBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Ana');

  await pressBack();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/team');
  await expect(page.getByText('Add your first employee')).toBeVisible();
});

test('a long list under another screen mounts few rows, and shows a change on return', async ({
  bakery,
  openDevice,
}) => {
  for (let number = 100; number < 220; number++) await bakery.add(`Baker ${number}`);
  const page = await openDevice({ as: bakery.owner, at: '/team' });
  await page.getByRole('button', { name: /Baker 100/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Hourly rate' }).fill('25');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await page.getByText(/^Baker \d+$/).count()).toBeLessThan(60);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /Baker 100/ })).toContainText('$25.00');
});

test('the space bar works a switch', async ({ bakery, openDevice }) => {
  const page = await openDevice({ as: bakery.owner, at: '/person/new' });
  const permission = page.getByRole('switch', { name: 'Time' });
  await permission.press('Space');
  await expect(permission).toBeChecked();
  await permission.press('Space');
  await expect(permission).not.toBeChecked();
});

test('Enter keeps the focus for a second try, and a password manager can submit', async ({
  bakery: { owner },
  openDevice,
}) => {
  const page = await openDevice({ expectedErrors: /status of 401/ });
  const password = page.getByLabel('Password', { exact: true });
  await page.getByLabel('E-mail').fill(owner.email);
  await page.keyboard.type('\nwrong\n');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(password).toBeFocused();

  await password.fill(owner.password);
  await password.evaluate((input: HTMLInputElement) => input.form?.requestSubmit());
  await expect(page).toHaveURL('/team');
});

test('a sheet closes when its head is pulled down far enough', async ({ bakery, openDevice }) => {
  const page = await openDevice({ as: await bakery.hire('Ana') });
  await page.getByRole('button', { name: 'Show code' }).click();
  const head = page.getByRole('heading', { name: 'Your code' });
  const top = async () => (await head.boundingBox())?.y ?? NaN;
  // This waits until the sheet has slid in.
  await head.hover();
  const atRest = await top();
  async function pull(distance) {
    await head.hover({ position: { x: 100, y: 10 } });
    await page.mouse.down();
    await page.mouse.move(120, atRest + 10 + distance, { steps: 4 });
    await expect.poll(top).toBeCloseTo(atRest + distance, -1);
    await page.mouse.up();
  }

  await pull(40);
  await expect.poll(top).toBe(atRest);
  await pull(150);
  await expect(head).toBeHidden();
});

test('another tab follows a sign-out, and then the next user', async ({ bakery, openDevice }) => {
  const ana = await bakery.hire('Ana');
  const page = await openDevice({
    as: bakery.owner,
    at: '/account',
    expectedErrors: /status of 401/,
  });
  const other = await page.context().newPage();
  await other.goto('/team');
  await expect(other.getByText('$20.00/h')).toBeVisible();

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByLabel('E-mail').fill(ana.email);
  await page.getByLabel('Password', { exact: true }).fill(ana.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(other.getByRole('tab')).toHaveText([/My Time/, /My Schedule/, /My Leave/]);
  await expect(other.getByText('$20.00/h')).toHaveCount(0);
});

test('neither another tab, Back nor a link leads out of recorder mode', async ({
  bakery,
  openDevice,
}) => {
  const page = await openDevice({ as: bakery.owner, expectedErrors: /status of 401/ });
  const other = await page.context().newPage();
  await other.goto('/team');
  await expect(other.getByText('Add your first employee')).toBeVisible();

  await startRecorder(page);
  await expect(other.getByText('Tap your phone')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Tap your phone')).toBeVisible();
  await page.goto('/team');
  await expect(page.getByText('Tap your phone')).toBeVisible();
});
