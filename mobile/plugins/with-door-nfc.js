const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const { applicationId } = require('../constants/nfc.json');
const { replacing } = require('./replacing');

const CARD_SERVICE = {
  $: {
    'android:name': 'com.reactnativehce.services.CardService',
    'android:exported': 'true',
    // Switched on in recorder mode only, so an employee's phone never answers as a recorder.
    'android:enabled': 'false',
    'android:permission': 'android.permission.BIND_NFC_SERVICE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.nfc.cardemulation.action.HOST_APDU_SERVICE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
    },
  ],
  'meta-data': [
    {
      $: {
        'android:name': 'android.nfc.cardemulation.host_apdu_service',
        'android:resource': '@xml/aid_list',
      },
    },
  ],
};

const AID_LIST = `<?xml version="1.0" encoding="utf-8"?>
<host-apdu-service xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/app_name"
  android:requireDeviceUnlock="false">
  <aid-group android:category="other" android:description="@string/app_name">
    <aid-filter android:name="${applicationId}" />
  </aid-group>
</host-apdu-service>
`;

const withCardService = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = replacing(application.service, CARD_SERVICE);
    return mod;
  });

const withAidList = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'aid_list.xml'), AID_LIST);
      return mod;
    },
  ]);

/** Lets any phone write to a recorder, and an Android device be one. */
module.exports = (config) =>
  withPlugins(config, [
    [
      'react-native-nfc-manager',
      {
        nfcPermission: 'Tallyshift uses NFC to clock you in and out at the recorder.',
        selectIdentifiers: [applicationId],
        includeNdefEntitlement: false,
      },
    ],
    withCardService,
    withAidList,
  ]);
