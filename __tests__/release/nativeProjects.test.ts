import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { ROOT, runExpo } from './commands';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

let project: string;
let manifest: AndroidConfig.Manifest.AndroidManifest;

const read = (file: string) => readFile(path.join(project, file), 'utf8');

function permissions(blocked: boolean): string[] {
  return (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === blocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

// In a copy, because prebuild rewrites package.json, ios/ and android/.
beforeAll(async () => {
  project = await mkdtemp(path.join(tmpdir(), 'bidstep-prebuild-'));
  for (const input of PREBUILD_INPUTS)
    await cp(path.join(ROOT, input), path.join(project, input), { recursive: true });
  await symlink(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], project);
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(project, 'android/app/src/main/AndroidManifest.xml'),
  );
});

afterAll(() => rm(project, { recursive: true, force: true }));

describe('the Android project', () => {
  const metaData = (name: string) =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)['meta-data']?.find(
      ({ $ }) => $['android:name'] === name,
    )?.$;

  it('has cloud backup off', () => {
    expect(AndroidConfig.AllowBackup.getAllowBackupFromManifest(manifest)).toBe(false);
  });

  it('raises the storage cap to 256 MB', async () => {
    expect(await read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  it('asks only for what billing and reminders use', () => {
    expect(permissions(false)).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });

  it('keeps libraries from adding storage, overlay or push permissions', () => {
    expect(permissions(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  it('gives reminders their own icon', () => {
    expect(metaData('expo.modules.notifications.default_notification_icon')).toMatchObject({
      'android:resource': '@drawable/notification_icon',
    });
  });

  it('fetches no updates', () => {
    expect(metaData('expo.modules.updates.ENABLED')).toMatchObject({ 'android:value': 'false' });
  });
});

describe('the iOS project', () => {
  it('keeps the notebook out of backups', async () => {
    expect(await read('ios/Bidstep/Info.plist')).toMatch(
      /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/,
    );
  });

  it('has no entitlement, for push or anything else', async () => {
    expect(await read('ios/Bidstep/Bidstep.entitlements')).not.toContain('<key>');
  });

  it('asks for no protected resource and no background mode', async () => {
    expect(await read('ios/Bidstep/Info.plist')).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  it('fetches no updates', async () => {
    expect(await read('ios/Bidstep/Supporting/Expo.plist')).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });
});
