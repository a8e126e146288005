import type { TapRadio } from '../tap-radio';
import { emulatedTag } from './emulated-tag';
import { tagWriter } from './tag-writer';

/** Two phones cannot talk NFC as equals: the recorder poses as a tag, and the phone writes to it. */
export const deviceRadio: TapRadio = { phone: tagWriter, recorder: emulatedTag };
