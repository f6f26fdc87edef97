import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { colorsByScheme } from '@/theme/colors';

const APP_DIRECTORY = path.join(__dirname, '../../..');

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
}

const infoPlist = readProjectFile('ios/Shelfhop/Info.plist');
const androidManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

test('Info.plist lists exactly the bundled fonts', () => {
  const listedFonts = [...infoPlist.matchAll(/<string>fonts\/(.+)<\/string>/g)].map(
    ([, name]) => name,
  );

  expect(listedFonts.sort()).toEqual(readdirSync(path.join(APP_DIRECTORY, 'assets/fonts')).sort());
});

test('both projects register the deep link scheme', () => {
  expect(infoPlist).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>shelfhop</);
  expect(androidManifest).toContain('android:scheme="shelfhop"');
});

test.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Shelfhop.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('%s has the version that About shows', (relativePath, pattern) => {
  const versions = [...readProjectFile(relativePath).matchAll(pattern)].map(([, match]) => match);

  expect(new Set(versions)).toEqual(new Set([JSON.parse(readProjectFile('app.json')).version]));
});

test('the Xcode target compiles the scene delegate that Info.plist names', () => {
  const [, className] = /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(infoPlist);

  expect(readProjectFile('ios/Shelfhop.xcodeproj/project.pbxproj')).toContain(
    `/* ${className}.swift in Sources */,`,
  );
});

describe.each([
  ['light', 'values', 0],
  ['dark', 'values-night', 1],
])('the %s splash screen has the page color', (scheme, resourceDirectory, colorIndex) => {
  const expectedColor = colorsByScheme[scheme].page;

  test('on Android', () => {
    expect(readProjectFile(`android/app/src/main/res/${resourceDirectory}/colors.xml`)).toContain(
      `"page">${expectedColor}<`,
    );
  });

  test('on iOS', () => {
    const { colors } = JSON.parse(
      readProjectFile(
        'ios/Shelfhop/Colors.xcassets/BootSplashBackground-1b1fe6.colorset/Contents.json',
      ),
    );
    const { red, green, blue } = colors[colorIndex].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase()).toBe(expectedColor);
  });
});
