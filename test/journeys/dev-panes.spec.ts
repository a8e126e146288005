import { loginOf } from '../../dev/demo/logins';
import { openCompany } from '../../dev/scenario';
import { expect, test } from './harness';

test.use({ entry: 'dev' });

test('the recorder’s pane sets itself up on the first visit', async ({ backend, openDevice }) => {
  const { owner } = await openCompany(backend, { owner: loginOf('Olivia') });
  const pane = await openDevice();
  await pane.evaluate(() => (window.name = 'recorder'));
  await pane.reload();

  await expect(pane.getByText('Tap your phone')).toBeVisible();
  expect((await owner.api.listRecorders()).items).toMatchObject([{ name: 'Shop door' }]);
});
