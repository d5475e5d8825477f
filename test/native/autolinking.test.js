import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY, resolvePath } from './projectFiles';

const NATIVE_BUILD_FILES = ['android/build.gradle', 'android/build.gradle.kts'];

const nativePackageNames = Object.keys(dependencies).filter((packageName) =>
  NATIVE_BUILD_FILES.some((file) =>
    fs.existsSync(resolvePath(`node_modules/${packageName}/${file}`)),
  ),
);

function runAutolinking(command, platform) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

describe.each([
  { platform: 'android', expoPlatform: 'android' },
  { platform: 'ios', expoPlatform: 'apple' },
])('$platform', ({ platform, expoPlatform }) => {
  let expoModuleNames;
  let reactNativeModuleNames;

  beforeAll(() => {
    const { modules } = runAutolinking('resolve', expoPlatform);
    expoModuleNames = modules.map((expoModule) => expoModule.packageName);

    const config = runAutolinking('react-native-config', platform);
    reactNativeModuleNames = Object.values(config.dependencies)
      .filter((dependency) => dependency.platforms[platform])
      .map((dependency) => dependency.name);
  });

  test('links every dependency that has native code', () => {
    expect(nativePackageNames).not.toHaveLength(0);
    expect([...expoModuleNames, ...reactNativeModuleNames]).toEqual(
      expect.arrayContaining(nativePackageNames),
    );
  });

  test('links no React Native module that package.json does not list', () => {
    expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(reactNativeModuleNames));
  });

  test('does not link expo-updates', () => {
    expect(expoModuleNames).not.toContain('expo-updates');
  });
});
