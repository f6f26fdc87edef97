import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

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
