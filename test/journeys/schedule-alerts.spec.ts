import { openRota } from '../support/rota';
import { expect, test } from './harness';

test('acceptance check 8: a changed Tuesday shift gives Ana one notification', async ({
  bakery,
  openDevice,
}) => {
  const ana = await bakery.hire('Ana');
  await (await openRota(bakery)).plan(ana, { Morning: [2, 3, 4] });
  await ana.api.markAllRead({ through: (await ana.api.listNotifications()).latest });

  const phone = await openDevice({ as: ana, permissions: ['notifications'] });
  await phone.addInitScript(() => {
    window.raised = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.raised.push(`${this.title}: ${this.body}`);
      }
    };
  });
  await Promise.all([phone.waitForRequest(/wait=25/), phone.reload()]);

  const desk = await openDevice({ as: bakery.owner, at: '/schedule' });
  await desk.getByLabel(/^Ana, Tue.* 3: Morning/).click();
  await desk
    .getByRole('radiogroup', { name: 'Type' })
    .getByRole('radio', { name: 'Night' })
    .click();
  await desk.getByRole('button', { name: 'Save 1 change' }).click();

  await phone.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await phone.getByRole('button', { name: 'Unread. Your schedule changed' }).click();
  await expect(phone.getByRole('radio', { name: 'Tuesday, March 3: Night' })).toBeChecked();
  await expect.poll(() => bakery.owner.api.listUnseen()).toEqual({ staffIds: [] });
  expect(await phone.evaluate(() => window.raised)).toEqual([
    'Your schedule changed: Tue, Mar 3: Night',
  ]);
});

test('My Schedule is readable offline, next month too', async ({ bakery, openDevice }) => {
  const ana = await bakery.hire('Ana');
  await (await openRota(bakery)).plan(ana, { Morning: [3], Night: ['2026-04-07'] });
  const phone = await openDevice({ as: ana, expectedErrors: /ERR_INTERNET_DISCONNECTED/ });
  await phone.waitForFunction(() =>
    ['2026-04-07', 'Vacation'].every((kept) => localStorage.getItem('queries')?.includes(kept)),
  );

  // A phone has the app's own files with it, so only its calls are cut.
  await phone.route('**/*', (route) =>
    route.request().resourceType() === 'xhr'
      ? route.abort('internetdisconnected')
      : route.continue(),
  );
  await phone.reload();
  await phone.getByRole('tab', { name: 'My Schedule' }).click();
  await expect(phone.getByRole('button', { name: /Next shift Tomorrow Morning/i })).toBeVisible();
  await phone.getByRole('button', { name: 'Next month' }).click();
  await phone.getByRole('radio', { name: 'Tuesday, April 7: Night' }).click();
  await expect(phone.getByRole('group', { name: 'The day' })).toContainText('$190.00');
  await expect(phone.getByRole('alert')).toContainText('Connection needed');
});
