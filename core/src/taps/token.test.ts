import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeToken, readToken, writeToken } from '..';

const hex = (length) =>
  fc.string({ unit: fc.constantFrom(...'0123456789abcdef'), minLength: length, maxLength: length });
const claims = fc.record({
  companyId: fc.uuid(),
  staffId: fc.uuid(),
  nonce: hex(16),
  ts: fc.integer({ min: 1e9, max: 4e9 }),
});

test('a token is 232 upper-case characters and reads back as it was written', () => {
  fc.assert(
    fc.property(claims, hex(128), (claim, signature) => {
      const text = writeToken(claim, () => signature);
      expect(text).toMatch(/^[0-9A-F.-]{232}$/);
      expect(readToken(text)).toEqual({ ...claim, signature, signedText: text.slice(0, 103) });
    }),
    { seed: 3 },
  );
});

test('a token with a character lost or gained is no token', () => {
  fc.assert(
    fc.property(
      claims,
      hex(128),
      fc.nat(231),
      fc.constantFrom('', 'AA', '\n', ' '),
      (claim, signature, index, insert) => {
        const text = writeToken(claim, () => signature);
        expect(readToken(text.slice(0, index) + insert + text.slice(index + 1))).toBeNull();
      },
    ),
    { seed: 4 },
  );
});

const key = (publicKey, retiredAt = null) => ({ publicKey, retiredAt });

test.each([
  [{}, null],
  [{ seenAt: 1120 }, null],
  [{ seenAt: 880 }, null],
  [{ seenAt: 1121 }, 'stale'],
  [{ seenAt: 879 }, 'stale'],
  [{ companyId: 'other' }, 'other_company'],
  [{ nonceUsed: true }, 'used_nonce'],
  [{ signer: undefined }, 'unknown_key'],
  [{ archivedAt: 999 }, 'archived'],
  [{ archivedAt: 1001 }, null],
  [{ keys: [key('laptop'), key('phone')] }, null],
  [{ keys: [key('phone', 1001)] }, null],
  [{ keys: [key('laptop'), key('phone', 999)] }, 'bad_signature'],
])(
  'a token made at 1000 and seen with %j is judged %s',
  ({ archivedAt = null, keys = [key('phone')], ...seen }, reason) => {
    const verify = (_text, signature, publicKey) => signature === `by ${publicKey}`;
    const sighting = {
      companyId: 'bakery',
      seenAt: 1000,
      nonceUsed: false,
      signer: { archivedAt, keys },
      verify,
    };
    expect(
      judgeToken(
        { companyId: 'bakery', ts: 1000, signature: 'by phone' },
        { ...sighting, ...seen },
      ),
    ).toBe(reason);
  },
);
