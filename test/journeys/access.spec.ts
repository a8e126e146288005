import { expect, test } from './harness';

test('acceptance check 11: an employee who opens Team by its route sees "No access"', async ({
  bakery,
  openDevice,
}) => {
  await bakery.add('Bob');
  const phone = await openDevice({ as: await bakery.hire('Ana'), at: '/team' });
  await expect(phone.getByText('No access')).toBeVisible();
  await expect(phone.getByText('Bob')).toHaveCount(0);

  await phone.getByRole('button', { name: 'Go to Home' }).click();
  await expect(phone).toHaveURL('/my-time');
});
