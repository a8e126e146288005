export interface CameraTrouble {
  title: string;
  detail: string;
  openSettings?: () => void;
}

export const CAMERA_FAILED: CameraTrouble = {
  title: 'The camera did not start',
  detail: 'Check that there is one, and that no other app is using it.',
};
