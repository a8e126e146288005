import { screen } from 'expo-router/testing-library';
import { signUp } from '../../dev/scenario';
import { fakeBakery, fill, launch, press } from './harness';

async function flip(...days) {
  for (const day of days) await press(day, 'checkbox');
}

test('the owner switches modules off, down to the last one, and on again', async () => {
  const { backend, bakery } = await fakeBakery();
  const stored = async () => (await bakery.owner.api.getMe()).company.modules;
  await launch(backend, { as: bakery.owner, at: '/more' });
  await press(/^Modules/);
  await press('Leave', 'switch');
  await press('Cancel');
  for (const module of ['Time', 'Schedule']) {
    await press(module, 'switch');
    await press('Switch off');
    expect(await screen.findByRole('switch', { name: module, checked: false })).toBeVisible();
  }
  expect(await screen.findByRole('switch', { name: 'Leave', disabled: true })).toBeChecked();
  expect(await stored()).toEqual({ time: false, schedule: false, leave: true });

  await press('Schedule', 'switch');
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Time' })).toBeNull();
  expect(screen.queryByText(/Recorder/)).toBeNull();
});

test('a new company is asked for its working days, and the settings change them', async () => {
  const { backend } = await fakeBakery();
  const founder = await signUp(backend);
  const stored = async () => (await founder.api.getMe()).company.workDays;
  await launch(backend, { as: founder, at: '/new-company' });
  await fill('Company name', 'Café');
  await flip('Saturday', 'Sunday');
  await press(/^Create/);
  expect(await stored()).toEqual([1, 2, 3, 4, 5]);

  await press('More', 'tab');
  await press(/^Company settings/);
  await flip('Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');
  await press('Save');
  expect(await screen.findByText('Choose at least one day.')).toBeVisible();
  await flip('Sunday');
  await press('Save');
  expect(await stored()).toEqual([0]);
});

test('a person has days of their own until they match the company’s again', async () => {
  const { backend, bakery } = await fakeBakery();
  const { api } = bakery.owner;
  const stored = async () =>
    (await api.listStaff()).items.find(({ name }) => name === 'Pia').workDays;
  await api.changeCompany({ id: bakery.company.id, workDays: [4, 5, 6] });
  await launch(backend, { as: bakery.owner, at: '/person/new' });
  await fill('Name', 'Pia');
  await fill('Hourly rate', '18');
  await flip('Thursday');
  await press('Save');
  expect(await stored()).toEqual([5, 6]);

  await press('Edit');
  await flip('Thursday');
  await press('Save');
  expect(await stored()).toBeNull();
});
