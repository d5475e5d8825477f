import fs from 'node:fs';
import { dependencies, version } from '../../package.json';
import {
  findElements,
  getAttributeValues,
  listFiles,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const [application] = findElements(manifest, 'application');
const [activity] = findElements(manifest, 'activity');
const mainActivitySource = readText(`${MAIN_DIRECTORY}/java/com/shopstep/app/MainActivity.kt`);
const buildScript = readText('android/app/build.gradle');
const gradleProperties = readText('android/gradle.properties').split('\n');

const isRemoved = (element) => element.getAttribute('tools:node') === 'remove';
const getName = (element) => element.getAttribute('android:name');

function getDependencyPermissions() {
  return Object.keys(dependencies)
    .flatMap((packageName) => [
      `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
      `node_modules/${packageName}/android/src/main/AndroidManifestNew.xml`,
    ])
    .filter((manifestPath) => fs.existsSync(resolvePath(manifestPath)))
    .flatMap((manifestPath) => findElements(readXml(manifestPath), 'uses-permission'))
    .map(getName);
}

describe('identity', () => {
  test('the app is named Shopstep', () => {
    const [appName] = findElements(readXml(`${MAIN_DIRECTORY}/res/values/strings.xml`), 'string');

    expect(appName.textContent).toBe('Shopstep');
  });

  test('the application id is com.shopstep.app', () => {
    expect(buildScript).toContain("applicationId 'com.shopstep.app'");
  });

  test('the version matches package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });
});

describe('main activity', () => {
  test('renders the component registered as "main"', () => {
    expect(mainActivitySource).toContain('getMainComponentName(): String = "main"');
  });

  test('is locked to portrait', () => {
    expect(activity.getAttribute('android:screenOrientation')).toBe('portrait');
  });

  test('follows the system light or dark setting', () => {
    const styles = findElements(readXml(`${MAIN_DIRECTORY}/res/values/styles.xml`), 'style');
    const appTheme = styles.find((style) => style.getAttribute('name') === 'AppTheme');

    expect(appTheme.getAttribute('parent')).toContain('DayNight');
  });

  test.each(['uiMode', 'locale'])('is not recreated when %s changes', (configurationName) => {
    expect(activity.getAttribute('android:configChanges').split('|')).toContain(configurationName);
  });

  test('installs the react-native-screens fragment factory before restoring state', () => {
    expect(mainActivitySource).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate\(/,
    );
  });

  test('opts out of predictive back, so that Back reaches JavaScript', () => {
    expect(application.getAttribute('android:enableOnBackInvokedCallback')).toBe('false');
  });
});

describe('links', () => {
  test('procapp is the only scheme', () => {
    expect(getAttributeValues(manifest, 'data', 'android:scheme')).toEqual(['procapp']);
  });

  test('another app can open a link', () => {
    const intentFilter = findElements(activity, 'data')[0].parentNode;

    expect(findElements(intentFilter, 'action').map(getName)).toEqual([
      'android.intent.action.VIEW',
    ]);
    expect(findElements(intentFilter, 'category').map(getName)).toEqual([
      'android.intent.category.DEFAULT',
      'android.intent.category.BROWSABLE',
    ]);
  });

  test('a link reaches the running activity instead of starting a second one', () => {
    expect(activity.getAttribute('android:launchMode')).toBe('singleTask');
  });
});

describe('permissions', () => {
  const permissions = findElements(manifest, 'uses-permission');

  test('the app requests only the camera, microphone, network and vibration', () => {
    const requestedPermissions = permissions.filter((permission) => !isRemoved(permission));

    expect(requestedPermissions.map(getName).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  test('the storage, overlay and wake lock permissions are removed', () => {
    expect(permissions.filter(isRemoved).map(getName).sort()).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('every permission that a dependency declares is either requested or removed', () => {
    const dependencyPermissions = getDependencyPermissions();

    expect(dependencyPermissions).not.toHaveLength(0);
    expect(permissions.map(getName)).toEqual(expect.arrayContaining(dependencyPermissions));
  });
});

describe('privacy', () => {
  test('backup is off', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test("a dependency's manifest cannot turn backup on", () => {
    expect(application.getAttribute('tools:replace').split(',')).toContain('android:allowBackup');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', (sectionName) => {
    const rulesName = application.getAttribute('android:dataExtractionRules').replace('@', '');
    const [section] = findElements(readXml(`${MAIN_DIRECTORY}/res/${rulesName}.xml`), sectionName);

    expect(getAttributeValues(section, 'exclude', 'domain')).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });

  test("the service that sends ML Kit's metrics is removed", () => {
    expect(findElements(manifest, 'service').filter(isRemoved).map(getName)).toContain(
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    );
  });

  test('the manifest has no expo-updates settings', () => {
    expect(manifest.toString()).not.toContain('expo.modules.updates');
  });
});

describe('build', () => {
  test('the target SDK is 36', () => {
    expect(gradleProperties).toContain('android.targetSdkVersion=36');
  });

  test('the barcode model is bundled', () => {
    expect(gradleProperties).toContain('VisionCamera_enableCodeScanner=true');
  });

  test('camera frame processors are off', () => {
    expect(gradleProperties).toContain('VisionCamera_enableFrameProcessors=false');
  });

  test('a release is never signed with the debug key', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    'the release %s comes from a Gradle property',
    (settingName) => {
      expect(buildScript).toMatch(new RegExp(`${settingName} .*property\\('SHOPSTEP_UPLOAD_`));
    },
  );

  test('Git ignores keystores', () => {
    expect(readText('android/.gitignore').split('\n')).toEqual(
      expect.arrayContaining(['*.jks', '*.keystore']),
    );
  });

  test('every XML file is well formed', () => {
    const xmlPaths = listFiles('android/app/src').filter((filePath) => filePath.endsWith('.xml'));

    expect(() => xmlPaths.forEach(readXml)).not.toThrow();
  });
});
