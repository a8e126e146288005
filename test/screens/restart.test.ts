import { screen } from 'expo-router/testing-library';
import { fakeBakery, fill, launch, press } from './harness';

test('a sign-in outlives a restart with no network', async () => {
  const { backend, bakery } = await fakeBakery();
  const phone = await launch(backend);
  await fill('E-mail', bakery.owner.email);
  await fill('Password', bakery.owner.password);
  await press('Sign in');
  expect(await screen.findByText('Add your first employee')).toBeVisible();

  await phone.wait(2000);
  phone.network.online = false;
  await phone.restart();
  expect(await screen.findByText('Add your first employee')).toBeVisible();
});
