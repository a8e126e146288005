import type { SharingOptions } from 'expo-sharing';

// Safari asks before it downloads, and reads the address only after the answer.
const KEEP_ADDRESS_MS = 60_000;

export async function handOverFile(
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
  kind: SharingOptions,
) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: kind.mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
