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

test('with a recorder, the owner is led past joining to the first tap, and no further', async () => {
  const { backend, bakery } = await fakeBakery();
  await bakery.owner.api.inviteStaff({ id: (await bakery.add('Bob')).id });
  await bakery.addRecorder();
  const phone = await launch(backend, { as: bakery.owner, at: '/team' });
  await screen.findByText('Next: your team joins');

  const ana = await bakery.hire('Ana');
  await press('Team', 'tab');
  await screen.findByText('Next: the first tap');

  await bakery.tap(ana);
  await phone.wait(16_000);
  expect(screen.queryByText(/^Next:/)).toBeNull();
});
