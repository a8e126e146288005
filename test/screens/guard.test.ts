import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { routesByStage } from '@/lib/route-access';
import { describeRole } from '@/lib/staff-words';
import { signUp } from '../../dev/scenario';
import { fakeBakery, launch, press } from './harness';

jest.mock('@/lib/staff-words', () => {
  const words = jest.requireActual('@/lib/staff-words');
  return { ...words, describeRole: jest.fn(words.describeRole) };
});

const tab = (name: string) => screen.queryByRole('tab', { name });

test('the route table lists exactly the files of the root stack', () => {
  const files = readdirSync(join(__dirname, '../../mobile/app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && file !== '_layout.tsx')
    .map((file) =>
      file.startsWith('(tabs)') ? '(tabs)' : file.slice(0, -4).replaceAll('\\', '/'),
    );
  expect(routesByStage.map(({ name }) => name).sort()).toEqual([...new Set(files)].sort());
});

test.each(['/team', '/time', '/more', '/person/new', '/company-settings', '/permissions'])(
  'an employee who opens %s gets "No access", and a way home',
  async (at) => {
    const { backend, bakery } = await fakeBakery();
    await launch(backend, { as: await bakery.hire('Ana'), at });
    expect(await screen.findByText('No access')).toBeVisible();

    await press('Go to Home');
    expect(await screen.findByRole('tab', { name: 'My Time' })).toBeSelected();
  },
);

test('the tabs follow a permission as it is granted', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  await launch(backend, { as: ana });
  await screen.findByRole('tab', { name: 'My Time' });
  expect(['Time', 'Team', 'More'].filter(tab)).toEqual([]);

  await bakery.owner.api.changeStaff({ id: ana.id, perms: { time: true } });
  await press('My Time', 'tab');
  expect(await screen.findByRole('tab', { name: 'Time', selected: true })).toBeVisible();
  expect(['My Time', 'Team', 'More'].filter(tab)).toEqual(['More']);
});

test.each([
  ['a visitor', '/sign-in', async () => undefined],
  ['a user without a company', '/welcome', ({ backend }) => signUp(backend)],
])('%s stays on %s, whatever link is opened', async (_, home, holder) => {
  const world = await fakeBakery();
  const device = await launch(world.backend, { as: await holder(world), at: '/team' });
  await device.wait(100);
  expect(screen).toHavePathname(home);

  for (const link of ['/account', '/', '/no-such-page']) {
    await act(async () => router.push(link));
    expect(screen).toHavePathname(home);
  }
  expect(router.canGoBack()).toBe(false);
});

test('an unknown address says so', async () => {
  const { backend, bakery } = await fakeBakery();
  await launch(backend, { as: bakery.owner, at: '/no-such-page' });
  expect(await screen.findByText('Page not found')).toBeVisible();
});

test('a screen that fails to draw says so, and Retry brings the app back', async () => {
  const { backend, bakery } = await fakeBakery();
  await launch(backend, { as: bakery.owner, at: '/more' });
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = () => {
    throw new Error('A fault in a screen');
  };
  await jest.mocked(describeRole).withImplementation(fault, async () => {
    await press(/^Account/);
    expect(await screen.findByText('Something went wrong')).toBeVisible();
  });

  log.mockRestore();
  await press('Retry');
  expect(await screen.findByText('Bakery')).toBeVisible();
});
