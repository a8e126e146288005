import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import type { CameraTrouble } from './camera-trouble';

const DENIED = { title: 'Allow the camera', detail: 'The recorder needs it to read codes.' };

/** Makes the camera ready to read codes, or says what stands in the way. */
export async function openCamera(): Promise<CameraTrouble | null> {
  const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
  if (granted) return null;
  return canAskAgain ? DENIED : { ...DENIED, openSettings: () => void Linking.openSettings() };
}
