import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { PNG } from 'pngjs';
import { LABEL_FILE_EXTENSION, LABEL_FILE_MIME_TYPE } from '../../../src/engine/document/labelFile';

const { Target, XcodeUtils } = IOSConfig;

const LABEL_TYPE_IDENTIFIER = 'app.peelpress.label';
const ICLOUD_CONTAINER_ID = 'iCloud.app.peelpress';
const LOCALES = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'fr', 'de'];
const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXTENSION_POINTS = {
  LabelPreview: 'com.apple.quicklook.preview',
  LabelThumbnail: 'com.apple.quicklook.thumbnail',
};

/** The parser's objects have no prototype, which strict equality would report as a difference. */
function readPlist(path: string): ReturnType<typeof plist.parse> {
  return structuredClone(plist.parse(readFileSync(path, 'utf8')));
}

function getReleaseBuildSetting(projectRoot: string, targetName: string, settingName: string): string {
  const project = XcodeUtils.getPbxproj(projectRoot);
  const configuration = Target.getXCBuildConfigurationFromPbxproj(project, { targetName });
  const value = configuration?.buildSettings[settingName];
  assert.ok(value, `Target ${targetName} has no build setting ${settingName}`);
  return XcodeUtils.unquote(String(value));
}

function defineExtensionChecks(projectRoot: string): void {
  it('builds both Quick Look extensions with the app', async () => {
    const { dependencies } = await Target.findApplicationTargetWithDependenciesAsync(projectRoot, 'Peelpress');
    assert.deepEqual(dependencies?.map(({ name }) => name).sort(), Object.keys(EXTENSION_POINTS));
  });

  for (const [targetName, extensionPoint] of Object.entries(EXTENSION_POINTS)) {
    it(`registers ${targetName} for label files`, () => {
      const plistPath = getReleaseBuildSetting(projectRoot, targetName, 'INFOPLIST_FILE');
      const { NSExtension } = readPlist(join(projectRoot, 'ios', plistPath));
      assert.equal(NSExtension.NSExtensionPointIdentifier, extensionPoint);
      assert.deepEqual(NSExtension.NSExtensionAttributes.QLSupportedContentTypes, [LABEL_TYPE_IDENTIFIER]);
    });

    it(`gives ${targetName} the app's deployment target, version and team`, () => {
      for (const settingName of ['IPHONEOS_DEPLOYMENT_TARGET', 'MARKETING_VERSION', 'DEVELOPMENT_TEAM']) {
        assert.equal(
          getReleaseBuildSetting(projectRoot, targetName, settingName),
          getReleaseBuildSetting(projectRoot, 'Peelpress', settingName),
        );
      }
    });
  }
}

function definePrivacyChecks(appDirectory: string): void {
  it('requests only the camera and the photo library in a release build', () => {
    // A build phase of expo-dev-client deletes its local network key from a release build.
    const pbxproj = readFileSync(`${appDirectory}.xcodeproj/project.pbxproj`, 'utf8');
    const infoPlist = readPlist(join(appDirectory, 'Info.plist'));
    const keys = Object.keys(infoPlist).filter((key) => !pbxproj.includes(`Delete :${key}`));
    assert.deepEqual(keys.filter((key) => key.endsWith('UsageDescription')).sort(), PERMISSION_KEYS);
  });

  for (const locale of LOCALES) {
    // Expo writes the values unescaped, so a straight double quote in locales/ breaks the Xcode build.
    it(`has well-formed permission strings in ${locale}`, () => {
      const strings = readFileSync(join(appDirectory, `Supporting/${locale}.lproj/InfoPlist.strings`), 'utf8');
      assert.deepEqual(strings.match(/NS\w+(?="? = "[^"\n]+";$)/gm)?.sort(), PERMISSION_KEYS);
    });
  }

  const manifestPath = join(appDirectory, 'PrivacyInfo.xcprivacy');

  it('declares no tracking', () => {
    assert.equal(readPlist(manifestPath).NSPrivacyTracking, false);
  });

  it('declares no collected data', () => {
    assert.deepEqual(readPlist(manifestPath).NSPrivacyCollectedDataTypes, []);
  });
}

function defineDocumentChecks(appDirectory: string): void {
  const infoPlistPath = join(appDirectory, 'Info.plist');

  it('is entitled to the iCloud Drive container and nothing else', () => {
    assert.deepEqual(readPlist(join(appDirectory, 'Peelpress.entitlements')), {
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER_ID],
      'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER_ID],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
    });
  });

  it('shows the container in the Files app', () => {
    const container = readPlist(infoPlistPath).NSUbiquitousContainers[ICLOUD_CONTAINER_ID];
    assert.equal(container.NSUbiquitousContainerIsDocumentScopePublic, true);
  });

  it('exports the label file type', () => {
    const [declaration] = readPlist(infoPlistPath).UTExportedTypeDeclarations;
    assert.equal(declaration.UTTypeIdentifier, LABEL_TYPE_IDENTIFIER);
    assert.deepEqual(declaration.UTTypeTagSpecification, {
      'public.filename-extension': [LABEL_FILE_EXTENSION],
      'public.mime-type': [LABEL_FILE_MIME_TYPE],
    });
  });

  it('opens label files in place', () => {
    const infoPlist = readPlist(infoPlistPath);
    assert.deepEqual(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes, [LABEL_TYPE_IDENTIFIER]);
    assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, true);
  });
}

export function defineIosChecks(projectRoot: string): void {
  const appDirectory = join(projectRoot, 'ios/Peelpress');
  defineExtensionChecks(projectRoot);
  definePrivacyChecks(appDirectory);
  defineDocumentChecks(appDirectory);

  it('targets iPhone and iPad', () => {
    assert.equal(getReleaseBuildSetting(projectRoot, 'Peelpress', 'TARGETED_DEVICE_FAMILY'), '1,2');
  });

  it('uses the scene life cycle, which the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = readPlist(join(appDirectory, 'Info.plist')).UIApplicationSceneManifest;
    const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(configuration.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  });

  it('has an icon without an alpha channel', () => {
    const iconPath = join(appDirectory, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
    assert.equal(PNG.sync.read(readFileSync(iconPath)).alpha, false);
  });
}
