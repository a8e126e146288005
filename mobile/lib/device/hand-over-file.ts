import { File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

/** Opens the share sheet. The file stays in the cache, since the app that gets it may read it later. */
export async function handOverFile(
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
  kind: SharingOptions,
) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, kind);
}
