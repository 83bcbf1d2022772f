import assert from 'node:assert/strict';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import app from '../apps/mobile/app.json' with { type: 'json' };
import { MOBILE_DIR, ROOT, run, spawnTool } from './shell.ts';

const NOT_FOR_A_PHONE = [
  /\.(web|test)\.[jt]sx?$/,
  /\/(apps\/server|packages\/formats)\//,
  /\/node_modules\/(react-dom|react-native-web|idb-keyval|workbox-[^/]+|@cantoo\/pdf-lib)\//,
  // Libraries' entries for Node, and Expo's empty stand-ins for Node's own modules.
  /\/node_modules\/.*[/.]node(\/|\.[cm]?js$)|(^|[\0:])node:/,
];

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'com.android.vending.BILLING',
];

const readAll = (pattern: string, cwd: string) =>
  globSync(pattern, { cwd }).map((file) => readFileSync(path.join(cwd, file), 'utf8'));

function readOne(pattern: string, cwd: string): string {
  const [text] = readAll(pattern, cwd);
  assert.ok(text, `Nothing was generated at ${pattern}`);
  return text;
}

const captured = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].flatMap(([, part]) => part ?? []);

/** Without bytecode, the map comes in sections. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

const sourcesOf = (map: SourceMap): string[] =>
  'sources' in map ? map.sources : map.sections.flatMap((section) => sourcesOf(section.map));

function checkBundles(output: string): void {
  // Hermes's compiler is not published for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  run('expo', ['export', ...platforms, '--source-maps', '--output-dir', output, ...bytecode], {
    cwd: MOBILE_DIR,
  });
  for (const platform of ['ios', 'android']) {
    const sources = sourcesOf(JSON.parse(readOne(`_expo/static/js/${platform}/*.map`, output)) as SourceMap);
    assert.ok(
      sources.some((file) => file.endsWith('/platform/storage.ts')),
      `The ${platform} source map lacks the app`,
    );
    const strays = sources.filter((file) => NOT_FOR_A_PHONE.some((pattern) => pattern.test(file)));
    assert.deepEqual(
      strays,
      [],
      `The ${platform} bundle holds modules for the web or Node:\n${strays.join('\n')}`,
    );
    console.log(`${platform}: ${sources.length} modules, none for the web or Node`);
  }
}

function checkPlainHttpIsRefused(output: string): void {
  const { status, stderr } = spawnTool('expo', ['export', '--platform', 'android', '--output-dir', output], {
    cwd: MOBILE_DIR,
    quiet: true,
    env: { EXPO_PUBLIC_SERVER_URL: 'http://swim.example' },
  });
  assert.notEqual(status, 0, 'A release was built for a server without HTTPS');
  assert.match(String(stderr), /a release build needs an https/);
  console.log('A release for a plain http server is refused');
}

/** Gradle adds each library's permissions to the app's, less those that the app removes. */
function androidPermissions(manifest: string): string[] {
  const libraries = readAll(
    '{,apps/mobile/}node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
    ROOT,
  );
  const asked = captured([manifest, ...libraries].join(), /<uses-permission\s+android:name="([^"]+)"/g);
  const removed = captured(manifest, /<uses-permission android:name="([^"]+)" tools:node="remove"/g);
  return [...new Set(asked).difference(new Set(removed))].sort();
}

function checkAndroid(project: string): void {
  const manifest = readOne('android/app/src/main/AndroidManifest.xml', project);
  assert.deepEqual(captured(readOne('android/app/build.gradle', project), /applicationId '(.+)'/g), [
    app.expo.android.package,
  ]);
  assert.deepEqual(androidPermissions(manifest), ANDROID_PERMISSIONS);
  assert.match(manifest, /<data android:scheme="swimtrack"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(readOne('android/app/src/debug/AndroidManifest.xml', project), /usesCleartextTraffic="true"/);
  assert.match(readOne('android/**/mipmap-anydpi-v26/ic_launcher.xml', project), /<monochrome /);
  readOne('android/**/drawable-night-*/splashscreen_logo.png', project);
}

function checkIos(project: string): void {
  const info = readOne('ios/*/Info.plist', project);
  const xcode = readOne('ios/*.xcodeproj/project.pbxproj', project);
  const privacy = readOne('ios/*/PrivacyInfo.xcprivacy', project);
  assert.ok(
    xcode.includes(`PRODUCT_BUNDLE_IDENTIFIER = "${app.expo.ios.bundleIdentifier}"`),
    'No bundle identifier',
  );
  assert.match(xcode, /PrivacyInfo\.xcprivacy in Resources/);
  assert.deepEqual(captured(info, /<key>(\w+)UsageDescription</g), ['NSLocalNetwork']);
  assert.match(info, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>swimtrack</);
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.match(privacy, /NSPrivacyTracking<\/key>\s*<false/);
  assert.match(privacy, /NSPrivacyCollectedDataTypeEmailAddress/);
  const libraries = readAll('node_modules/{expo,react-native}*/**/PrivacyInfo.xcprivacy', ROOT);
  for (const api of new Set(captured(libraries.join(), /(NSPrivacyAccessedAPICategory\w+)/g)))
    assert.ok(privacy.includes(api), `The privacy manifest gives no reason for ${api}, which a library uses`);
  readOne('ios/*/Images.xcassets/SplashScreenLogo.imageset/*.png', project);
}

/** In a copy, because `prebuild` writes into the project that it is run in. */
function checkNativeProjects(project: string): void {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(path.join(MOBILE_DIR, name), path.join(project, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  run('expo', ['prebuild', '--no-install'], { cwd: project });
  checkAndroid(project);
  checkIos(project);
  console.log('Native projects: ids, links, icons, privacy manifest and permissions are as intended');
}

/** Everything about the phone builds that can be checked without Xcode or the Android SDK. */
export function checkPhone(): void {
  const scratch = mkdtempSync(path.join(tmpdir(), 'swimtrack-phone-'));
  process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
  checkNativeProjects(path.join(scratch, 'project'));
  checkPlainHttpIsRefused(path.join(scratch, 'refused'));
  checkBundles(path.join(scratch, 'bundles'));
}
