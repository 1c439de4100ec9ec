// A permission that the code requests but a project does not declare fails only on a phone.
import { readdirSync, readFileSync } from 'node:fs';

const readFile = (path: string) => readFileSync(path, 'utf8');
const listMatches = (text: string, pattern: RegExp) => [
  ...new Set([...text.matchAll(pattern)].map(match => match[1] ?? '')),
];

const permissionSource = readFile('src/native/adapters/permissions.ts');
const manifest = readFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = readFile('ios/Sanpoint/Info.plist');

const healthPermissions: Record<string, string> = {
  Steps: 'health.READ_STEPS',
  Distance: 'health.READ_DISTANCE',
  BackgroundAccessPermission: 'health.READ_HEALTH_DATA_IN_BACKGROUND',
};
const androidPermissions = [
  ...listMatches(permissionSource, /ANDROID\.(\w+)/g),
  ...listMatches(readFile('src/native/adapters/healthConnect.ts'), /recordType: '(\w+)'/g).map(
    type => healthPermissions[type],
  ),
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE_LOCATION',
];

const iosDeclarations: Record<string, { handler: string; usageKey: string }> = {
  CAMERA: { handler: 'Camera', usageKey: 'NSCameraUsageDescription' },
  MOTION: { handler: 'Motion', usageKey: 'NSMotionUsageDescription' },
  LOCATION_WHEN_IN_USE: {
    handler: 'LocationWhenInUse',
    usageKey: 'NSLocationWhenInUseUsageDescription',
  },
  LOCATION_ALWAYS: {
    handler: 'LocationAlways',
    usageKey: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  },
};

test.each(androidPermissions)('Android declares %s', permission => {
  expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}" />`);
});

test.each(listMatches(permissionSource, /IOS\.(\w+)/g))('iOS declares %s', permission => {
  expect(readFile('ios/Podfile')).toContain(`'${iosDeclarations[permission]?.handler}'`);
  expect(infoPlist).toContain(`<key>${iosDeclarations[permission]?.usageKey}</key>`);
});

test.each(listMatches(infoPlist, /(NS\w+UsageDescription)</g))(
  '%s has a Japanese text',
  usageKey => {
    expect(readFile('ios/Sanpoint/ja.lproj/InfoPlist.strings')).toContain(`"${usageKey}" = `);
  },
);

test.each(readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf')))(
  'both projects bundle %s',
  font => {
    expect(readdirSync('android/app/src/main/assets/fonts')).toContain(font);
    expect(infoPlist).toContain(font);
    expect(readFile('ios/Sanpoint.xcodeproj/project.pbxproj')).toContain(`${font} in Resources`);
  },
);

test.each(readdirSync('ios/Sanpoint').filter(name => /\.(swift|mm)$/.test(name)))(
  'the Xcode project compiles %s',
  source => {
    expect(readFile('ios/Sanpoint.xcodeproj/project.pbxproj')).toContain(`${source} in Sources`);
  },
);

// Autolinking skips indirect dependencies, and `pod install` requires equal versions of these two.
test("HealthKit's core package is a direct dependency at the library's version", () => {
  const { dependencies } = JSON.parse(readFile('package.json'));
  expect(dependencies['@react-native-healthkit/core']).toBe(
    dependencies['@kingstinct/react-native-healthkit'],
  );
});
