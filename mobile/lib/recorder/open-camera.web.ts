import { Asset } from 'expo-asset';
import { Camera, CameraView } from 'expo-camera';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';
import { CAMERA_FAILED, type CameraTrouble } from './camera-trouble';

const INSECURE = {
  title: 'The camera needs HTTPS',
  detail: 'Leave recorder mode, and set it up again at the server’s https:// address.',
};
const DENIED = {
  title: 'Allow the camera',
  detail: 'Allow it in the site settings beside the browser’s address bar.',
};
const NO_DECODER = {
  title: 'Connection needed',
  detail: 'The code reader has to load once. After that it works offline.',
};

/** Left to itself, expo-camera would fetch its decoder from a CDN at the first frame. */
async function loadDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(decoder).uri },
    fireImmediately: true,
  });
}

/** Makes the camera ready to read codes, or says what stands in the way. */
export async function openCamera(): Promise<CameraTrouble | null> {
  if (!window.isSecureContext) return INSECURE;
  if (!(await CameraView.isAvailableAsync())) return CAMERA_FAILED;
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return DENIED;
  return loadDecoder().then(
    () => null,
    () => NO_DECODER,
  );
}
