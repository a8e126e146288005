export const INVITE_CODE_LENGTH = 8;

// Without 0, O, 1, I and L, which people mistake for each other.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const drawInviteCode = (randomBelow: (bound: number) => number): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomBelow(ALPHABET.length)]).join('');
