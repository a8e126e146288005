import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPicked = async ({ file }: DocumentPickerAsset) =>
  new Uint8Array(await new Response(file).arrayBuffer());
