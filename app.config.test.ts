import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { APP_SIGN_IN_ADDRESS } from '@/models/wire';

const BACKEND = 'https://quotes.example.com';

function introspect(variant: string, backend: string) {
  const env = {
    ...process.env,
    APP_VARIANT: variant,
    EXPO_PUBLIC_BACKEND_URL: backend,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
  };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return spawnSync(process.execPath, command, { cwd: __dirname, env, encoding: 'utf8' });
}

test.each([
  ['development', 'http://192.168.1.20:8080', 'Quoting Dev', 'com.materialsquoting.app.dev'],
  ['preview', BACKEND, 'Quoting Preview', 'com.materialsquoting.app.preview'],
  ['production', BACKEND, 'Materials Quoting', 'com.materialsquoting.app'],
])('the %s variant gives both phones a complete project', (variant, backend, name, identifier) => {
  const config = JSON.parse(introspect(variant, backend).stdout);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const scheme = new URL(APP_SIGN_IN_ADDRESS).protocol.slice(0, -1);

  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([identifier, identifier]);
  expect([config.icon, config.android.adaptiveIcon.foregroundImage, config.web.favicon].map(existsSync)).toEqual([
    true,
    true,
    true,
  ]);

  expect(ios.infoPlist).toMatchObject({
    CFBundleDisplayName: name,
    UIUserInterfaceStyle: 'Light',
    NSCameraUsageDescription: expect.stringContaining('your quotes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('your quotes'),
  });
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  expect(ios.infoPlist).not.toHaveProperty('NSFaceIDUsageDescription');
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);

  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'expo.sqlite.useSQLCipher', value: 'true' });
  expect(application.$['android:dataExtractionRules']).toBe('@xml/secure_store_data_extraction_rules');
  expect(application.activity[0]['intent-filter'][1].data).toContainEqual({ $: { 'android:scheme': scheme } });
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' },
  });
});

test('with no variant, as for the web export, no setting is needed', () => {
  expect(JSON.parse(introspect('', '').stdout).web).toMatchObject({ name: 'Materials Quoting', output: 'single' });
});

test.each([
  ['development', '', 'needs EXPO_PUBLIC_BACKEND_URL'],
  ['production', 'http://quotes.example.com', 'the https address of your backend'],
  ['prod', BACKEND, 'must be one of development, preview, production'],
])('"%s" with the backend "%s" is refused', (variant, backend, message) => {
  const { status, stderr } = introspect(variant, backend);
  expect(status).not.toBe(0);
  expect(stderr).toContain(message);
});
