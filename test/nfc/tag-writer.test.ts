import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { nfcDevice, TOKEN } from './nfc-device';
import { hex, type4Tag } from './type4-tag';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

/** Runs one attempt to its end, and checks that it leaves the radio free for the next. */
async function attempt(device, act) {
  const sending = device.phone.send(TOKEN);
  await act(device.field);
  const outcome = await sending;
  await vi.runAllTimersAsync();
  expect(device.field.isIdle()).toBe(true);
  return outcome;
}

/** A tag that does `instead` of answering its command number `step`. */
function faultyTag(step, instead) {
  const tag = type4Tag();
  return { ...tag, answer: (c) => (tag.commands.length === step ? instead() : tag.answer(c)) };
}

describe.each(['ios', 'android'])('a phone on %s', (os) => {
  test('writes its token in exactly three commands', async () => {
    const tag = type4Tag();
    expect(await attempt(nfcDevice(os), (field) => field.touch(tag))).toBe('sent');
    expect(tag.commands).toEqual([
      '00A4040007F054415052454300',
      '00A4000C02E104',
      `00D60000F100EFD101EB5402656E${hex(TOKEN)}`,
    ]);
    expect(tag.texts).toEqual([TOKEN]);
  });

  test('writes nothing to an ordinary tag', async () => {
    const sticker = type4Tag({ applicationId: 'D2760000850101' });
    expect(await attempt(nfcDevice(os), (field) => field.touch(sticker))).toBe('failed');
    expect(sticker.commands).toHaveLength(1);
  });

  describe.each([0, 1, 2])('at command %i', (step) => {
    const errors = {
      android: ['transceive fail', 'no tech request available', 'unsupported tag api'],
      ios: [...[100, 101, 102, 103, 104, 105].map((code) => `NFCError:${code}`), 'Not connected'],
    };

    test.each(errors[os])('fails on "%s"', async (error) => {
      const tag = faultyTag(step, () => {
        throw new Error(error);
      });
      expect(await attempt(nfcDevice(os), (field) => field.touch(tag))).toBe('failed');
      expect(tag.texts).toEqual([]);
    });

    test('fails on a refusal', async () => {
      const tag = faultyTag(step, () => [0x6a, 0x82]);
      expect(await attempt(nfcDevice(os), (field) => field.touch(tag))).toBe('failed');
    });
  });

  test('gives up after 30 s without a recorder', async () => {
    const outcome = await attempt(nfcDevice(os), async (field) => {
      await field.searching();
      await vi.advanceTimersByTimeAsync(30_000);
    });
    expect(outcome).toBe('timed-out');
  });

  test('can be cancelled while it searches, and before it has begun', async () => {
    const device = nfcDevice(os);
    const { cancel } = device.phone;
    expect(await attempt(device, (field) => field.searching().then(cancel))).toBe('cancelled');
    expect(await attempt(device, cancel)).toBe('cancelled');
  });

  test('reports a token as sent when the cancel came too late to stop it', async () => {
    const device = nfcDevice(os);
    const tag = type4Tag({ onText: device.phone.cancel });
    expect(await attempt(device, (field) => field.touch(tag))).toBe('sent');
  });

  test('can try again at once, while the last session is still closing', async () => {
    const device = nfcDevice(os);
    const first = device.phone.send(TOKEN);
    await device.field.touch(type4Tag({ writable: () => false }));
    expect(await first).toBe('failed');

    const second = await attempt(device, async (field) => {
      await vi.advanceTimersByTimeAsync(5_000);
      expect(field.readerMode !== null).toBe(os === 'android');
      await field.touch(type4Tag());
    });
    expect(second).toBe('sent');
  });

  test.each([{ supported: false }, { linked: false }])('has no NFC when %o', async (lack) => {
    const device = nfcDevice(os, lack);
    expect(await device.phone.availability()).toBe('missing');
    expect(await device.phone.send(TOKEN)).toBe('failed');
    await device.phone.openSettings();
    expect(device.appSettingsOpened).toBe(true);
  });

  test('is ready with NFC on', async () => {
    expect(await nfcDevice(os).phone.availability()).toBe('ready');
  });
});

describe('on Android', () => {
  test('reader mode looks for NFC-A and NFC-B, and skips the NDEF check', async () => {
    await attempt(nfcDevice('android'), async (field) => {
      await field.searching();
      expect(field.readerMode).toMatchObject({ isReaderModeEnabled: true, readerModeFlags: 0x83 });
      await field.touch(type4Tag());
    });
  });

  test('a tag that cannot be connected to is a failure', async () => {
    expect(await attempt(nfcDevice('android'), (field) => field.touch(null))).toBe('failed');
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['you should requestTagEvent first', 'failed'],
    ['You can only issue one request at a time', 'failed'],
  ])('"%s" ends the search as %s', async (error, outcome) => {
    expect(await attempt(nfcDevice('android'), (field) => field.interrupt(error))).toBe(outcome);
  });

  test('NFC that is switched off leads to its own settings page', async () => {
    const { phone, field } = nfcDevice('android', { enabled: false });
    expect(await phone.availability()).toBe('disabled');
    await phone.openSettings();
    expect(field.nfcSettingsOpened).toBe(true);
  });
});

describe('on iOS', () => {
  test.each([
    ['NFCError:200', 'cancelled'],
    ['NFCError:201', 'timed-out'],
    ...[1, 2, 3, 4, 5, 6, 202, 203].map((code) => [`NFCError:${code}`, 'failed']),
    ['NFCError:202,NSCocoaErrorDomain:4099', 'failed'],
    ['Duplicated registration', 'failed'],
    ['Failed to create NFC session', 'failed'],
  ])('"%s" ends the search as %s', async (error, outcome) => {
    expect(await attempt(nfcDevice('ios'), (field) => field.interrupt(error))).toBe(outcome);
  });

  test("the system's sheet shows its tick only for a token that arrived", async () => {
    const device = nfcDevice('ios');
    await attempt(device, (field) => field.touch(type4Tag({ writable: () => false })));
    expect(device.field.sheetClosedWith).toBe('error');
    await attempt(device, (field) => field.touch(type4Tag()));
    expect(device.field.sheetClosedWith).toBe('tick');
  });
});
