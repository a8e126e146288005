import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { tagWriteCommands } from '../../mobile/lib/nfc/tag-commands';
import { hex } from '../nfc/type4-tag';

const ANDROID = new URL('../../node_modules/react-native-hce/android/', import.meta.url);
const installed = (path) => readFileSync(new URL(path, ANDROID), 'utf8');
const tag = installed('src/main/java/com/reactnativehce/apps/nfc/NFCTagType4.java');
const service = installed('src/main/java/com/reactnativehce/services/CardService.java');

test('the installed tag answers to the select that the phone sends', () => {
  const [select] = tagWriteCommands([]);
  expect(tag).toContain(`HexStringToByteArray("${hex(select.slice(0, 12))}")`);
  expect(tag).toContain('commandByRangeEquals(command, 0, 12, C_APDU_SELECT)');
});

test('the rest of the patch is applied', () => {
  expect(tag).toContain('!this.canDeliverWrite()');
  expect(service).toContain('} else if (currentHCEApplication != null) {');
  expect(service).toContain('if (this.currentHCEApplication != null) {');
  expect(installed('build.gradle')).not.toContain('jcenter');
});
