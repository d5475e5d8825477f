import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { version } from '../../package.json';
import { listFiles, readText, resolvePath } from './projectFiles';

const PROJECT_FILE = 'ios/Shopstep.xcodeproj/project.pbxproj';
const LANGUAGES = ['en', 'es', 'vi'];
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoPlist = plist.parse(readText('ios/Shopstep/Info.plist'));
const appDelegateSource = readText('ios/Shopstep/AppDelegate.swift');
const project = xcode.project(resolvePath(PROJECT_FILE)).parseSync();
const { objects } = project.hash.project;

function getBuildSetting(settingName, configurationName) {
  const value = project.getBuildProperty(settingName, configurationName, 'Shopstep');
  return String(value).replaceAll('"', '');
}

/** Returns the files that the Resources build phase copies, with each localization expanded. */
function getResourcePaths() {
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
  return files
    .map((buildFile) => objects.PBXBuildFile[buildFile.value].fileRef)
    .flatMap((id) => objects.PBXVariantGroup[id]?.children.map((child) => child.value) ?? id)
    .map((id) => objects.PBXFileReference[id].path);
}

function readInfoPlistStrings(language) {
  const source = readText(`ios/Shopstep/${language}.lproj/InfoPlist.strings`);
  const entries = Array.from(source.matchAll(/^"(\w+)" = "([^"]+)";$/gm));
  return Object.fromEntries(entries.map(([, key, text]) => [key, text]));
}

describe.each(['Debug', 'Release'])('%s configuration', (configurationName) => {
  test('the bundle identifier is com.shopstep.app', () => {
    expect(getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER', configurationName)).toBe(
      'com.shopstep.app',
    );
  });

  test('the version matches package.json', () => {
    expect(getBuildSetting('MARKETING_VERSION', configurationName)).toBe(version);
  });

  test('the only device family is iPhone', () => {
    expect(getBuildSetting('TARGETED_DEVICE_FAMILY', configurationName)).toBe('1');
  });
});

describe('Info.plist', () => {
  test('the app is named Shopstep', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Shopstep');
  });

  test('the version comes from the build settings', () => {
    expect(infoPlist.CFBundleShortVersionString).toBe('$(MARKETING_VERSION)');
  });

  test('the app is locked to portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('the app follows the system light or dark setting', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('links', () => {
  test('procapp is the only scheme', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

    expect(schemes).toEqual(['procapp']);
  });

  test("the scene uses Expo's delegate, which forwards links to Linking", () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(configuration.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
  });

  test('the app delegate has the types that the scene delegate requires', () => {
    expect(appDelegateSource).toContain(
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    );
  });

  test('the scene delegate passes a cold-start link in the launch options', () => {
    const source = readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');

    expect(source).toMatch(/launchOptions\(\s*url: connectionOptions\.urlContexts/);
  });

  test('the scene delegate passes a link to RCTLinkingManager while the app is running', () => {
    const source = readText('node_modules/expo/ios/AppDelegates/SceneEventForwarder.swift');

    expect(source).toContain('RCTLinkingManager.application(application, open: url');
  });
});

describe('permission texts', () => {
  test('the app asks only for the camera, local network, microphone and photo library', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test('the app declares English, Spanish and Vietnamese', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('the English texts match the defaults in Info.plist', () => {
    expect(infoPlist).toMatchObject(readInfoPlistStrings('en'));
  });

  test.each(LANGUAGES)('%s has a text for every permission', (language) => {
    expect(Object.keys(readInfoPlistStrings(language))).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test.each(LANGUAGES)('the %s texts are copied into the app', (language) => {
    expect(getResourcePaths()).toContain(`Shopstep/${language}.lproj/InfoPlist.strings`);
  });
});

describe('backup', () => {
  test('the app delegate sets isExcludedFromBackup on Documents', () => {
    expect(appDelegateSource).toContain('documentsDirectory = URL.documentsDirectory');
    expect(appDelegateSource).toContain('resourceValues.isExcludedFromBackup = true');
    expect(appDelegateSource).toContain('documentsDirectory.setResourceValues(resourceValues)');
  });

  test('the exclusion runs at launch', () => {
    expect(appDelegateSource).toMatch(
      /didFinishLaunchingWithOptions[^{]+\{\s+excludeDocumentsFromBackup\(\)/,
    );
  });

  test('nitro-sqlite keeps the database in Documents, since no app group is set', () => {
    const source = readText('node_modules/react-native-nitro-sqlite/ios/OnLoad.mm');

    expect(source).toContain('NSSearchPathForDirectoriesInDomains(NSDocumentDirectory');
    expect(infoPlist).not.toHaveProperty('RNNitroSQLite_AppGroup');
  });
});

describe('privacy manifest', () => {
  const privacyManifest = plist.parse(readText('ios/Shopstep/PrivacyInfo.xcprivacy'));

  test('is copied into the app', () => {
    expect(getResourcePaths()).toContain('Shopstep/PrivacyInfo.xcprivacy');
  });

  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares the required-reason APIs that the dependencies call', () => {
    const apis = privacyManifest.NSPrivacyAccessedAPITypes;

    expect(apis.map((api) => api.NSPrivacyAccessedAPIType)).toEqual([
      'NSPrivacyAccessedAPICategoryDiskSpace',
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryUserDefaults',
    ]);
  });
});

describe('build', () => {
  test.each(['$VCEnableLocation', '$VCEnableFrameProcessors'])(
    'the Podfile turns off %s',
    (variableName) => {
      expect(readText('ios/Podfile').split('\n')).toContain(`${variableName} = false`);
    },
  );

  test('the project has no expo-updates settings', () => {
    const fileNames = listFiles('ios/Shopstep').map((filePath) => path.basename(filePath));

    expect(fileNames).not.toContain('Expo.plist');
    expect(readText(PROJECT_FILE)).not.toMatch(/EXUpdates|Expo\.plist/);
  });
});
