import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import { LABEL_FILE_MIME_TYPE } from '../../../src/engine/document/labelFile';
import { resolveAutolinking } from './prebuild';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Merges as Gradle does, from the lowest priority up. The manifests of Maven dependencies need a Gradle build. */
async function getMergedPermissions(projectRoot: string, buildType: 'debug' | 'release'): Promise<string[]> {
  const libraries = resolveAutolinking(projectRoot, 'android').modules.flatMap(({ projects }) => projects ?? []);
  const manifestPaths = [
    ...libraries.map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml')).filter(existsSync),
    ...['main', buildType].map((sourceSet) => join(projectRoot, 'android/app/src', sourceSet, 'AndroidManifest.xml')),
  ];
  const permissions = new Set<string>();
  for (const path of manifestPaths) {
    const { manifest } = await readAndroidManifestAsync(path);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

export function defineAndroidChecks(projectRoot: string): void {
  const sourceDirectory = join(projectRoot, 'android/app/src/main');
  const manifestPath = join(sourceDirectory, 'AndroidManifest.xml');

  it('requests only the camera, vibration and the network state in a release build', async () => {
    assert.deepEqual(await getMergedPermissions(projectRoot, 'release'), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.VIBRATE',
    ]);
  });

  it('keeps INTERNET in a debug build', async () => {
    assert.ok((await getMergedPermissions(projectRoot, 'debug')).includes('android.permission.INTERNET'));
  });

  it('disables backups', async () => {
    const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
    assert.equal(application.$['android:allowBackup'], 'false');
  });

  it('does not require a camera', async () => {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    assert.deepEqual(
      manifest['uses-feature']?.map(({ $ }) => [$['android:name'], $['android:required']]),
      [
        ['android.hardware.camera', 'false'],
        ['android.hardware.camera.autofocus', 'false'],
      ],
    );
  });

  it('opens label files from content URIs', async () => {
    const activity = getMainActivityOrThrow(await readAndroidManifestAsync(manifestPath));
    const mimeTypes = (activity['intent-filter'] ?? [])
      .flatMap(({ data }) => data ?? [])
      .filter(({ $ }) => $['android:scheme'] === 'content')
      .map(({ $ }) => $['android:mimeType']);
    assert.deepEqual(mimeTypes, [LABEL_FILE_MIME_TYPE, 'application/octet-stream']);
  });

  it('opens development links through an intent filter that requires no MIME type', async () => {
    const activity = getMainActivityOrThrow(await readAndroidManifestAsync(manifestPath));
    const schemes = (activity['intent-filter'] ?? [])
      .map(({ data }) => data ?? [])
      .filter((data) => data.every(({ $ }) => !$['android:mimeType']))
      .flatMap((data) => data.map(({ $ }) => $['android:scheme']));
    assert.deepEqual(schemes, ['peelpress', 'exp+peelpress']);
  });

  it('lists the six locales', () => {
    const localeConfig = readFileSync(join(sourceDirectory, 'res/xml/locales_config.xml'), 'utf8');
    assert.deepEqual(localeConfig.match(/(?<=android:name=")[^"]+/g), ['en', 'zh-Hans', 'zh-Hant', 'ja', 'fr', 'de']);
  });

  it('has an adaptive icon with a monochrome layer', () => {
    assert.match(readFileSync(join(sourceDirectory, 'res/mipmap-anydpi-v26/ic_launcher.xml'), 'utf8'), /<monochrome /);
  });
}
