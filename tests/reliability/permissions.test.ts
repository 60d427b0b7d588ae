import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import withoutDeviceTransfer from '../../plugins/without-device-transfer';
import { systemStrings } from '../../src/i18n/system';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** The source sets that Gradle merges into a release build. */
const MANIFEST_DIRECTORIES = ['android/src/main', 'android/src/release', 'ReactAndroid/src/main'];

let appManifest: Manifest;
let libraryManifests: Manifest[];
let infoPlist: Record<string, unknown>;
let entitlements: Record<string, unknown>;

function introspectConfig() {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(json)._internal.modResults;
}

/** Maven dependencies are not installed, so docs/reliability.md has a check of the built app for theirs. */
function readLibraryManifests(): Promise<Manifest[]> {
  const paths = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .flatMap((library) =>
      MANIFEST_DIRECTORIES.map((directory) => join(library, directory, 'AndroidManifest.xml')),
    )
    .filter(existsSync);
  return Promise.all(paths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function listPermissions({ manifest }: Manifest) {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(
    ({ $ }) => ({
      name: $['android:name'],
      isRemoved: $['tools:node'] === 'remove',
    }),
  );
}

beforeAll(async () => {
  const { android, ios } = introspectConfig();
  appManifest = android.manifest;
  ({ infoPlist, entitlements } = ios);
  libraryManifests = await readLibraryManifests();
});

describe('Android', () => {
  test('the app and its libraries together request only the needed permissions', () => {
    const mergedNames = new Set(
      [appManifest, ...libraryManifests].flatMap(listPermissions).map(({ name }) => name),
    );
    for (const { name, isRemoved } of listPermissions(appManifest)) if (isRemoved) mergedNames.delete(name);

    expect([...mergedNames].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE', // The lookup queue
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED', // Reminders after a reboot
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK', // The ads SDK
      'com.android.vending.BILLING',
    ]);
  });

  test('backup is off', () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('the extraction rules exclude all app storage from backup and device transfer', async () => {
    const platformProjectRoot = mkdtempSync(join(tmpdir(), 'android-'));
    const config = withoutDeviceTransfer({ name: 'app', slug: 'app' });

    await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });

    const rules = await XML.readXMLAsync({
      path: join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
    });
    rmSync(platformProjectRoot, { recursive: true });
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules).toEqual({
      'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
    });
  });
});

describe('iOS', () => {
  test('only the needed permissions have a usage description', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: systemStrings.cameraPermission,
      NSMicrophoneUsageDescription: systemStrings.microphonePermission,
      NSSpeechRecognitionUsageDescription: systemStrings.speechRecognitionPermission,
      // A build phase of expo-dev-launcher removes its own description from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  test('the app has no entitlement and no background mode', () => {
    expect(entitlements).toEqual({});
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('requests outside the local network require TLS', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});
