import { generateKeyPairSync, sign } from 'node:crypto';

export interface DeviceKey {
  publicKey: string;
  sign(text: string): string;
}

/** The Ed25519 pair that a phone would make. */
export function newDeviceKey(): DeviceKey {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  return {
    publicKey: publicKey.export({ type: 'spki', format: 'der' }).subarray(-32).toString('hex'),
    sign: (text) => sign(null, Buffer.from(text), privateKey).toString('hex'),
  };
}
