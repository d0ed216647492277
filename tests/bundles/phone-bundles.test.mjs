import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

const MAX_BYTECODE_BYTES = 6_400_000;
const outputDirectory = mkdtempSync(join(tmpdir(), 'casita-bundles-'));
const exportDirectory = join(outputDirectory, 'export');
const plistPath = join(outputDirectory, 'GoogleService-Info.plist');

function runExpo(args, environment = {}) {
  return execFileSync('npx', ['expo', ...args], {
    cwd: join(import.meta.dirname, '../../apps/mobile'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      CASITA_RELEASE: 'true',
      CASITA_API_URL: 'https://casita.example',
      GOOGLE_SERVICES_PLIST: plistPath,
      ...environment,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function getBundlePath(platform) {
  return join(
    exportDirectory,
    readJson(join(exportDirectory, 'metadata.json')).fileMetadata[platform].bundle,
  );
}

writeFileSync(plistPath, '<plist version="1.0"><dict/></plist>');
after(() => rmSync(outputDirectory, { recursive: true }));

describe('the native configuration', () => {
  let nativeConfig;
  const listAndroidPermissions = () =>
    nativeConfig.android.manifest.manifest['uses-permission'].map(({ $ }) => $);

  before(() => {
    nativeConfig = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal
      .modResults;
  });

  it('has an iOS prompt only for what the app uses', () => {
    const promptKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    assert.deepEqual(promptKeys.sort(), [
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      // Added by expo-dev-client, whose build phase removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('adds only the Android permissions that the app uses', () => {
    const names = listAndroidPermissions()
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

    assert.deepEqual(names.sort(), [
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes neverForLocation from the scan permission', () => {
    const scanPermission = listAndroidPermissions().find((permission) =>
      permission['android:name'].endsWith('BLUETOOTH_SCAN'),
    );

    assert.equal(scanPermission['tools:remove'], 'android:usesPermissionFlags');
  });

  for (const apiUrl of ['', 'http://casita.example']) {
    it(`refuses CASITA_API_URL="${apiUrl}" in a production build`, () => {
      assert.throws(
        () => runExpo(['config'], { CASITA_API_URL: apiUrl }),
        /CASITA_API_URL must be an https URL/,
      );
    });
  }
});

describe('the production export', () => {
  before(() => {
    runExpo([
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--output-dir',
      exportDirectory,
    ]);
  });

  for (const platform of ['ios', 'android']) {
    it(`contains nothing from dev/ on ${platform}`, () => {
      const { sources } = readJson(`${getBundlePath(platform)}.map`);

      assert.ok(sources.includes('/apps/mobile/src/native/create-native-services.ts'));
      assert.deepEqual(
        sources.filter((path) => /^\/(dev|tests)\/|react-native-web/.test(path)),
        [],
      );
    });

    it(`has under 6.4 MB of Hermes bytecode on ${platform}`, (context) => {
      const { size } = statSync(getBundlePath(platform));

      context.diagnostic(`${size} bytes`);
      assert.ok(
        size < MAX_BYTECODE_BYTES,
        `size must be under ${MAX_BYTECODE_BYTES}, received ${size}`,
      );
    });
  }
});
