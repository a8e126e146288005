import { screen } from 'expo-router/testing-library';
import { fakeBakery, fill, launch, press } from './harness';

test('a new owner is led from adding someone, past the invitation, to the recorder', async () => {
  const { backend, bakery } = await fakeBakery();
  await launch(backend, { as: bakery.owner, at: '/time' });
  await press(/Next: add your team/);
  await fill('Name', 'Ana');
  await fill('Hourly rate', '20');
  await press('Save');
  await screen.findByText('App status');
  await press('Back');

  await press(/Next: send an invitation/);
  await press('Invite');
  await screen.findByText(/Works once/);
  await press('Close');
  await press('Back');

  await press(/Next: set up a recorder/);
  expect(await screen.findByText('Is this your own device?')).toBeVisible();
});

test.each([
  ['has a recorder', (bakery) => bakery.addRecorder()],
  ['types its hours', (bakery) => bakery.typeEntry(bakery.owner, '01:00', '07:00')],
])('a company that %s is led no further', async (_, settle) => {
  const { backend, bakery } = await fakeBakery();
  await bakery.hire('Ana');
  const phone = await launch(backend, { as: bakery.owner, at: '/team' });
  await screen.findByText('Next: set up a recorder');

  await settle(bakery);
  await phone.restart('/team');
  await screen.findByText('Ana');
  await phone.wait(1000);
  expect(screen.queryByText(/^Next:/)).toBeNull();
});
