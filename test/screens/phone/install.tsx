import { system } from './system';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { join } from 'node:path';
import { ServicesProvider } from '@/components/shell/services-provider';
import { deviceAdapters } from '@/lib/device/device-adapters';
import { checkInBackground } from '@/lib/notifications/background-check';
import type { Backend } from '../../../dev/scenario';
import { secretsOf } from '../../support/device-storage';
import { connectTo } from './native-network';

deviceAdapters.alerts.defineBackgroundCheck(() => checkInBackground(deviceAdapters));

const complaints = jest.fn();
jest.spyOn(console, 'error').mockImplementation(complaints);
jest.spyOn(console, 'warn').mockImplementation(complaints);

afterEach(() => {
  jest.clearAllTimers();
  expect(complaints.mock.calls.splice(0)).toEqual([]);
});

export const wait = (milliseconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Waits until the screen has all that it asked for. */
export async function loaded() {
  await wait(100);
  await waitFor(() => {
    expect(screen.UNSAFE_queryAllByProps({ role: 'heading' }).length).toBeGreaterThan(0);
    expect(screen.UNSAFE_queryAllByProps({ 'aria-busy': true }).length).toBe(0);
  });
}

/** Starts a fresh install on the production adapters. Anything it tells the console fails the test. */
export async function install(backend: Backend, user?: { token: string }, initialUrl = '/') {
  system.disk.clear();
  system.keychain.clear();
  for (const [key, value] of secretsOf(user)) system.keychain.set(key, value);
  jest.setSystemTime(backend.clock.now());
  connectTo(backend.wire);
  renderRouter(join(__dirname, '../../../mobile/app'), {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesProvider adapters={deviceAdapters}>{children}</ServicesProvider>
    ),
  });
  await loaded();
  return system;
}
