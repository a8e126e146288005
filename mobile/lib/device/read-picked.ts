import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The picker gives a copy in the app's cache, which needs no storage permission. */
export const readPicked = ({ uri }: DocumentPickerAsset) => new File(uri).bytes();
