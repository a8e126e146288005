import { Linking, Platform, TurboModuleRegistry } from 'react-native';
import type { RadioAvailability } from '../tap-radio';

/** The library throws at import in a build without its native half, so it is loaded on use. */
export const loadNfcLibrary = () => import('react-native-nfc-manager');
export type NfcLibrary = Awaited<ReturnType<typeof loadNfcLibrary>>;

export async function nfcAvailability(): Promise<RadioAvailability> {
  if (!TurboModuleRegistry.get('NfcManager')) return 'missing';
  const { default: manager, NfcTech } = await loadNfcLibrary();
  // Android cannot answer `isSupported` while the app has no activity, so that is asked last.
  if (Platform.OS === 'android' && (await manager.isEnabled())) return 'ready';
  if (!(await manager.isSupported(NfcTech.IsoDep).catch(() => true))) return 'missing';
  return Platform.OS === 'android' ? 'disabled' : 'ready';
}

export async function openNfcSettings(): Promise<void> {
  // Only an Android device with NFC has a page for it.
  if ((await nfcAvailability()) !== 'disabled') return Linking.openSettings();
  await (await loadNfcLibrary()).default.goToNfcSetting();
}
