import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { promisify } from 'node:util';

describe('the native projects that the app config generates', () => {
  let folder;
  const read = (file: string) => readFile(path.join(folder, file), 'utf8');
  const settings = { EXPO_PUBLIC_SERVER_URL: 'https://fieldfare.example', GOOGLE_MAPS_API_KEY: 'placeholder-key' };

  /** Only writes template files. It installs and builds nothing. */
  const prebuild = (given) =>
    promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
      cwd: folder,
      env: { ...process.env, ...given, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
    });

  before(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'fieldfare-prebuild-'));
    for (const part of ['package.json', 'app.config.ts', 'src/assets', 'platform/phone/config'])
      await cp(part, path.join(folder, part), { recursive: true });
    await symlink(path.resolve('node_modules'), path.join(folder, 'node_modules'));
    await prebuild(settings);
  });
  after(() => rm(folder, { recursive: true }));

  it('ask Android for only the permissions that the app uses, and raise its storage cap', async () => {
    const manifest = await read('android/app/src/main/AndroidManifest.xml');
    const asked = [
      ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g),
    ].map(([, name]) => name);
    assert.deepEqual(asked.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.match(manifest, /geo\.API_KEY" android:value="placeholder-key"/);
    assert.match(await read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=2048$/m);
    assert.match(await read('android/app/build.gradle'), /applicationId 'app\.fieldfare'/);
  });

  it('ask iOS for only the permissions that the app uses, in its own words', async () => {
    const asked = [
      ...(await read('ios/Fieldfare/Info.plist')).matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g),
    ];
    assert.deepEqual(
      asked.map(([, name, firstWord]) => `${name}: ${firstWord}`),
      ['Camera: Fieldfare', 'LocationWhenInUse: Fieldfare', 'PhotoLibrary: Fieldfare'],
    );
    assert.match(await read('ios/Fieldfare/Supporting/es.lproj/InfoPlist.strings'), /cámara/);
    assert.doesNotMatch(await read('ios/Fieldfare/Fieldfare.entitlements'), /aps-environment/);
  });

  for (const name of Object.keys(settings)) {
    it(`are refused without ${name}`, () =>
      assert.rejects(prebuild({ ...settings, [name]: '' }), new RegExp(`Set ${name}`)));
  }
});
