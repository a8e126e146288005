import { hexToBytes } from '@noble/hashes/utils.js';
import nfc from '../../constants/nfc.json';

const APPLICATION_ID = [...hexToBytes(nfc.applicationId)];
const NDEF_FILE = [0xe1, 0x04];

/**
 * The commands that put an NDEF message of up to 253 bytes on the recorder's Type 4 tag.
 * Length and message go in one write, so a phone pulled away leaves all of it or none.
 */
export function tagWriteCommands(message: number[]): number[][] {
  const file = [0x00, message.length, ...message];
  return [
    [0x00, 0xa4, 0x04, 0x00, APPLICATION_ID.length, ...APPLICATION_ID, 0x00],
    [0x00, 0xa4, 0x00, 0x0c, NDEF_FILE.length, ...NDEF_FILE],
    [0x00, 0xd6, 0x00, 0x00, file.length, ...file],
  ];
}

export function tagAccepted(response: number[]): boolean {
  return response.at(-2) === 0x90 && response.at(-1) === 0x00;
}
