import { setStringAsync } from 'expo-clipboard';
import { screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { fakeBakery, launch, press } from './harness';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/lib/addresses', () => ({ serverAddress: 'https://bakery.example/' }));

test('the feed is turned on, subscribed to, copied, renewed and turned off', async () => {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const path = async () => (await ana.api.getFeed()).path;
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const phone = await launch(backend, { as: ana, at: '/account' });
  await press('Calendar feed');
  await press('Turn on');
  await press('Subscribe');
  await press('Copy address');
  const first = await path();
  expect(openURL).toHaveBeenCalledWith(`webcal://bakery.example${first}`);
  expect(setStringAsync).toHaveBeenCalledWith(`https://bakery.example${first}`);

  await press('Renew the address');
  await press('Renew');
  await phone.wait(100);
  expect(await path()).not.toBe(first);
  expect(screen.getByText(`https://bakery.example${await path()}`)).toBeOnTheScreen();

  await press('Turn off the feed');
  await press('Turn off');
  await waitFor(() => expect(screen.getByText('Turn on')).toBeOnTheScreen());
  expect(await path()).toBeNull();
});
