import { readToken } from '@tallyshift/core';
import { screen } from 'expo-router/testing-library';
import QRCode from 'react-native-qrcode-svg';
import { newDeviceKey, signInAgain } from '../../dev/scenario';
import { fakeBakery, fill, launch, press } from './harness';

async function anasPhone(options = {}) {
  const { backend, bakery } = await fakeBakery();
  const ana = await bakery.hire('Ana');
  const phone = await launch(backend, { as: await signInAgain(backend, ana), ...options });
  await screen.findByText('Not clocked in');

  const handIn = (token) => bakery.owner.api.sendTap({ token });
  async function sentToken() {
    await press('Hold near recorder');
    return phone.radio.finishSend();
  }
  return { backend, bakery, ana, phone, handIn, sentToken };
}

const shownCode = () => screen.UNSAFE_getByType(QRCode).props.value;

test('a tap is sent, and the card follows the clock that it started', async () => {
  const { backend, phone, handIn } = await anasPhone();
  await press('Hold near recorder');
  expect(screen.getByText('Looking for the recorder')).toBeVisible();
  await handIn(await phone.radio.finishSend());
  expect(screen.getByText('Sent')).toBeVisible();

  await phone.wait(1000);
  expect(await screen.findByText(/Clocked in since 8:00/)).toBeVisible();

  backend.clock.advance(2 * 3600 + 5 * 60);
  await phone.wait(15_000);
  expect(screen.getAllByText('2 h 5 min')[0]).toBeVisible();
  expect(screen.queryByText('Sent')).toBeNull();
});

test.each([
  ['timed-out', 'No recorder found'],
  ['failed', 'Not sent'],
])('an attempt that %s says so, and the next has a new token', async (outcome, words) => {
  const { phone, sentToken } = await anasPhone();
  await press('Hold near recorder');
  const first = await phone.radio.finishSend(outcome);
  expect(screen.getByText(words)).toBeVisible();
  expect(readToken(await sentToken()).nonce).not.toBe(readToken(first).nonce);
});

test('an attempt can be cancelled', async () => {
  await anasPhone();
  await press('Hold near recorder');
  await press('Cancel');
  expect(screen.getByText('Cancelled')).toBeVisible();
});

test.each([
  ['disabled', /switched off/],
  ['missing', /no NFC/],
])('with NFC %s it says "Turn on NFC" until there is some', async (nfc, cause) => {
  const { phone } = await anasPhone({ nfc });
  await press('Hold near recorder');
  expect(screen.getByText('Turn on NFC')).toBeVisible();
  expect(screen.getByText(cause)).toBeVisible();
  await press('Settings');
  expect(phone.radio.openSettings).toHaveBeenCalled();

  phone.radio.availability = 'ready';
  await phone.wait(2000);
  expect(screen.queryByText('Turn on NFC')).toBeNull();
});

test('the code is renewed every 20 s, and closes once it has counted', async () => {
  const { phone, handIn } = await anasPhone();
  await press('Show code');
  const first = shownCode();
  await phone.wait(19_000);
  expect(shownCode()).toBe(first);
  await phone.wait(1000);
  expect(readToken(shownCode()).ts - readToken(first).ts).toBe(20);

  await handIn(shownCode());
  await phone.wait(1000);
  expect(await screen.findByText('You are clocked in')).toBeVisible();
  expect(screen.queryByLabelText('Your QR code')).toBeNull();
});

test('the code stays up when the phone only now hears of an earlier tap', async () => {
  const { bakery, ana, phone } = await anasPhone();
  await bakery.tap(ana);
  await press('Show code');
  await phone.wait(3000);
  expect(screen.getByLabelText('Your QR code')).toBeVisible();
  expect(screen.queryByText('You are clocked in')).toBeNull();
});

test('after a cold start offline, a phone ten minutes slow still signs a good token', async () => {
  const { phone, handIn, sentToken } = await anasPhone({ clockErrorMs: -600_000 });
  await phone.wait(2000);
  phone.network.online = false;
  await phone.restart();

  expect(await screen.findByText(/You can still tap/)).toBeVisible();
  expect(screen.queryByText('This phone is not set up yet')).toBeNull();
  expect(await handIn(await sentToken())).toMatchObject({ result: 'started' });
});

test('a key that a sixth device retired works again once the clock is opened', async () => {
  const { backend, ana, phone, handIn, sentToken } = await anasPhone();
  for (let device = 0; device < 5; device += 1) {
    backend.clock.advance(1);
    await (await signInAgain(backend, ana)).api.enrolKey({ publicKey: newDeviceKey().publicKey });
  }
  expect(await handIn(await sentToken())).toMatchObject({ result: 'refused' });

  await phone.restart();
  expect(await handIn(await sentToken())).toMatchObject({ result: 'started' });
});

test('signing out wipes the key, and the next person gets their own', async () => {
  const { bakery, phone, handIn, sentToken } = await anasPhone();
  const ben = await bakery.hire('Ben');
  expect(await phone.storage.secret.getItem('tap-key.v1')).not.toBeNull();
  await press(/Account/i);
  await press('Sign out');
  await fill('E-mail', ben.email);
  expect(await phone.storage.secret.getItem('tap-key.v1')).toBeNull();

  await fill('Password', ben.password);
  await press('Sign in');
  expect(await handIn(await sentToken())).toMatchObject({ result: 'started', name: 'Ben' });
});

test('a phone that does not know the company’s zone says so, and can sign out', async () => {
  const { backend, bakery } = await fakeBakery();
  const wire = async (request) => {
    const reply = await backend.wire(request);
    const company = { ...bakery.company, timeZone: 'Mars/Olympus_Mons' };
    return request.path === '/me' ? { ...reply, body: { ...Object(reply.body), company } } : reply;
  };
  await launch({ ...backend, wire }, { as: await bakery.hire('Ana') });
  expect(await screen.findByText(/time zone, Mars\/Olympus Mons/)).toBeVisible();
  await press('Sign out');
  expect(await screen.findByLabelText('E-mail')).toBeVisible();
});
