import fs from 'node:fs';
import { PNG } from 'pngjs';
import { findElements, getAttributeValues, readText, readXml, resolvePath } from './projectFiles';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Shopstep/Images.xcassets';

const expectedPaths = getAttributeValues(readXml('assets/icon.svg'), 'path', 'd');

function readPng(relativePath) {
  return PNG.sync.read(fs.readFileSync(resolvePath(relativePath)));
}

function findResource(parent, tagName, name) {
  return findElements(parent, tagName).find((element) => element.getAttribute('name') === name);
}

test('the in-app icon is 512 px with transparent corners', () => {
  const { width, height, data } = readPng('assets/icon.png');
  const [, , , cornerAlpha] = data;

  expect({ width, height, cornerAlpha }).toEqual({ width: 512, height: 512, cornerAlpha: 0 });
});

describe('Android', () => {
  test.each(['foreground', 'monochrome'])('the %s layer has the paths of icon.svg', (layerName) => {
    const adaptiveIcon = readXml(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);
    const [reference] = getAttributeValues(adaptiveIcon, layerName, 'android:drawable');
    const layer = readXml(`${ANDROID_RESOURCES}/${reference.replace('@', '')}.xml`);

    expect(getAttributeValues(layer, 'path', 'android:pathData')).toEqual(expectedPaths);
  });

  test('the launch background is #0f1e35', () => {
    const colors = readXml(`${ANDROID_RESOURCES}/values/colors.xml`);

    expect(findResource(colors, 'color', 'launch_background').textContent).toBe('#0f1e35');
  });

  test.each([
    ['android:windowBackground', '@drawable/launch_screen'],
    ['android:windowSplashScreenBackground', '@color/launch_background'],
    ['android:windowSplashScreenAnimatedIcon', '@drawable/ic_launcher_foreground'],
  ])('the launch theme sets %s to %s', (itemName, expectedReference) => {
    const styles = readXml(`${ANDROID_RESOURCES}/values/styles.xml`);
    const launchTheme = findResource(styles, 'style', 'LaunchTheme');

    expect(findResource(launchTheme, 'item', itemName).textContent).toBe(expectedReference);
  });
});

describe('iOS', () => {
  test('the icon is 1024 px without an alpha channel, as the App Store requires', () => {
    const { width, height, alpha } = readPng(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);

    expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
  });

  test('the launch screen shows the paths of icon.svg', () => {
    const storyboard = readXml('ios/Shopstep/SplashScreen.storyboard');
    const [imageName] = getAttributeValues(storyboard, 'imageView', 'image');
    const image = readXml(`${IOS_ASSETS}/${imageName}.imageset/${imageName}.svg`);

    expect(getAttributeValues(image, 'path', 'd')).toEqual(expectedPaths);
  });

  test('the launch background is #0f1e35', () => {
    const storyboard = readXml('ios/Shopstep/SplashScreen.storyboard');
    const [colorName] = getAttributeValues(storyboard, 'color', 'name');
    const { colors } = JSON.parse(readText(`${IOS_ASSETS}/${colorName}.colorset/Contents.json`));

    expect(colors[0].color.components).toMatchObject({ red: '0x0F', green: '0x1E', blue: '0x35' });
  });
});
