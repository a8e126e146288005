import { useEffect, useState } from 'react';
import { CAMERA_FAILED, type CameraTrouble } from '@/lib/recorder/camera-trouble';
import { openCamera } from '@/lib/recorder/open-camera';

const tryCamera = () => openCamera().catch(() => CAMERA_FAILED);

export function useDoorCamera(wanted: boolean) {
  // Undefined until the camera has been asked for.
  const [trouble, setTrouble] = useState<CameraTrouble | null>();
  useEffect(() => {
    if (wanted) void tryCamera().then(setTrouble);
  }, [wanted]);
  return {
    ready: trouble === null,
    trouble,
    retry: () => void tryCamera().then(setTrouble),
    onFailure: () => setTrouble(CAMERA_FAILED),
  };
}
