import { signUp } from '../../dev/scenario';
import { withShifts } from '../support/usual-shifts';
import { expect, test } from './harness';
import { approveShown, askForThreeDays } from './harness/leave';

const DESK = { width: 1280, height: 800 };

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const oneUnread = (page) => button(page, 'Notifications, 1 unread');

async function openNotification(page, title) {
  await oneUnread(page).click();
  await button(page, new RegExp(title)).click();
}

async function expectApprovalReached(bobsPhone, desk) {
  await openNotification(bobsPhone, 'Your leave was approved');
  await expect(bobsPhone.getByRole('group', { name: /^Bob, Vacation/ })).toContainText(
    'Approved by Ana',
  );
  await desk.getByRole('tab', { name: 'Schedule' }).click();
  await expect(desk.getByLabel(/^Bob, \w+, Mar \d+: Vacation/)).toHaveCount(3);
}

test('acceptance check 10: Bob asks for 3 days on his phone, the owner and Ana are notified, and approval notifies him and fills the schedule', async ({
  bakery,
  openDevice,
}) => {
  const bob = await bakery.hire('Bob');
  await (await withShifts(bakery)).set(bob, '2026-03-10', 'Night');
  await bob.api.markAllRead({ through: (await bob.api.listNotifications()).latest });
  const anasPhone = await openDevice({ as: await bakery.hire('Ana', { perms: { leave: true } }) });
  const desk = await openDevice({ as: bakery.owner, viewport: DESK });
  const bobsPhone = await openDevice({ as: bob });

  await bobsPhone.getByRole('tab', { name: 'My Leave' }).click();
  await button(bobsPhone, 'Request leave').click();
  await askForThreeDays(bobsPhone);
  await bobsPhone.getByRole('tab', { name: 'My Time' }).click();

  await expect(oneUnread(desk)).toBeVisible();
  await openNotification(anasPhone, 'Leave request from Bob');
  await approveShown(anasPhone);
  await expectApprovalReached(bobsPhone, desk);

  // Her list emptied while it was covered.
  await button(anasPhone, 'Back').click();
  await button(anasPhone, 'Back').click();
  await expect(anasPhone.getByText('No requests')).toBeVisible();
});

test('acceptance check 10: the owner files 3 days for Bob, who has no app, and the decision waits for him', async ({
  backend,
  bakery,
  openDevice,
}) => {
  const bob = await bakery.add('Bob');
  const anasPhone = await openDevice({ as: await bakery.hire('Ana', { perms: { leave: true } }) });
  const desk = await openDevice({ as: bakery.owner, at: '/leave', viewport: DESK });

  await expect(desk.getByText('No requests')).toBeVisible();
  await button(desk, 'New request').click();
  await button(desk, /^Person/).click();
  await desk.getByRole('radio', { name: 'Bob' }).click();
  await askForThreeDays(desk);

  await expect(oneUnread(desk)).toBeVisible();
  await openNotification(anasPhone, 'Leave request from Bob');
  await approveShown(anasPhone);

  const account = await signUp(backend);
  const { inviteCode } = await bakery.owner.api.inviteStaff({ id: bob.id });
  await account.api.redeemInvite({ code: inviteCode });
  await expectApprovalReached(await openDevice({ as: account }), desk);
});

test('with 500 staff the calendar mounts only the rows in view', async ({ bakery, openDevice }) => {
  const { idOf } = await withShifts(bakery);
  const cells = [];
  for (let number = 100; number < 600; number++) {
    const { id: staffId } = await bakery.add(`Worker ${number}`);
    cells.push({ staffId, date: '2026-03-09', kind: 'off', typeId: idOf('Vacation') });
  }
  await bakery.owner.api.saveCells({ cells });
  const page = await openDevice({ as: bakery.owner, at: '/leave' });
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await expect(page.getByText('500 planned')).toBeVisible();
  await page.getByRole('searchbox').fill('432');
  await expect(button(page, /^Worker 432. Vacation Mar 9, planned/)).toBeInViewport();
  await button(page, 'Clear').click();
  await button(page, /^Worker 100/).hover();
  await page.mouse.wheel(0, 100_000);
  await expect(button(page, /^Worker 599/)).toBeInViewport();
  expect(await button(page, /^Worker/).count()).toBeLessThan(40);
});
