// Checks the phone build as far as is possible without a native SDK. Runs offline.
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const PLATFORMS = ['ios', 'android'] as const;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const APP_SOURCE_PATTERN = /^\/(apps\/mobile\/(src\/|index\.ts)|packages\/core\/src\/)/;

/** Native modules that `expo` and `expo-dev-client` depend on. */
const INDIRECT_NATIVE_MODULES = [
  '@expo/dom-webview',
  '@expo/log-box',
  'expo-asset',
  'expo-dev-launcher',
  'expo-dev-menu',
  'expo-dev-menu-interface',
  'expo-image-loader',
  'expo-json-utils',
  'expo-manifests',
  'expo-modules-core',
  'expo-modules-jsi',
  'expo-updates-interface',
];

type Platform = (typeof PLATFORMS)[number];

function runTool(name: string, commandArguments: string[], workingDirectory: string): string {
  return execFileSync(join(ROOT_DIRECTORY, 'node_modules/.bin', name), commandArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readJsonFile(path: string): unknown {
  return JSON.parse(fs.readFileSync(path, 'utf8'));
}

function listAutolinkedModules(platform: Platform): string[] {
  const runAutolinking = (command: string, platformName: string): unknown =>
    JSON.parse(
      runTool('expo-modules-autolinking', [command, '-p', platformName, '--json'], APP_DIRECTORY),
    );
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform) as {
    modules: { packageName: string }[];
  };
  const { dependencies } = runAutolinking('react-native-config', platform) as {
    dependencies: object;
  };
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

function checkNativeModules(platform: Platform): void {
  const { dependencies } = readJsonFile(join(APP_DIRECTORY, 'package.json')) as {
    dependencies: object;
  };
  const expectedNames = new Set([...Object.keys(dependencies), ...INDIRECT_NATIVE_MODULES]);
  const moduleNames = new Set(listAutolinkedModules(platform));
  const unexpectedNames = [...moduleNames].filter((name) => !expectedNames.has(name));
  assert.deepEqual(unexpectedNames, [], `${platform} links ${unexpectedNames.join(', ')}`);
  console.log(`${platform}: ${moduleNames.size} native modules, all expected`);
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runTool(
    'expo',
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    APP_DIRECTORY,
  );
}

function checkBundle(outputDirectory: string, platform: Platform): void {
  const { fileMetadata } = readJsonFile(join(outputDirectory, 'metadata.json')) as {
    fileMetadata: Record<Platform, { bundle: string }>;
  };
  const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
  const bundle = fs.readFileSync(bundlePath);
  assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC_NUMBER, `${bundlePath} is not bytecode`);

  // Paths start at the workspace root. Metro's generated modules have no leading slash.
  const { sources } = readJsonFile(`${bundlePath}.map`) as { sources: string[] };
  const ownSources = sources.filter(
    (path) => path.startsWith('/') && !path.includes('/node_modules/'),
  );
  assert(ownSources.includes('/apps/mobile/index.ts'), `${platform} source map lacks index.ts`);
  const unexpectedSources = ownSources.filter((path) => !APP_SOURCE_PATTERN.test(path));
  assert.deepEqual(unexpectedSources, [], `${platform} bundles ${unexpectedSources.join(', ')}`);

  const mebibytes = (bundle.length / 2 ** 20).toFixed(1);
  console.log(`${platform}: ${mebibytes} MiB of Hermes bytecode, nothing from dev/`);
}

/** Works on a copy, because prebuild writes ios/, android/ and package.json. */
function generateNativeProjects(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], projectDirectory);
}

async function readManifest(projectDirectory: string, sourceSet: 'main' | 'release') {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
  const removedPermissions = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  return { removedPermissions, application: manifest.manifest.application?.[0]?.$ };
}

async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const main = await readManifest(projectDirectory, 'main');
  const release = await readManifest(projectDirectory, 'release');
  assert(release.removedPermissions.includes('INTERNET'), 'The release manifest keeps INTERNET');
  assert(!main.removedPermissions.includes('INTERNET'), 'The main manifest removes INTERNET');
  assert(main.removedPermissions.includes('RECORD_AUDIO'), 'The main manifest keeps RECORD_AUDIO');
  assert.equal(main.application?.['android:allowBackup'], 'false', 'allowBackup is not false');
  console.log('android: the release has no INTERNET, no microphone and no backup');
}

function checkIosProject(projectDirectory: string): void {
  const infoPlist = fs.readFileSync(join(projectDirectory, 'ios/Yardbook/Info.plist'), 'utf8');
  assert(infoPlist.includes('NSCameraUsageDescription'), 'Info.plist lacks the camera text');
  assert(!infoPlist.includes('NSMicrophoneUsageDescription'), 'Info.plist asks for the microphone');
  assert.match(
    infoPlist,
    /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
    'Info.plist leaves the settings out of a device backup',
  );
  console.log('ios: asks for the camera and not for the microphone, and backs up the settings');
}

async function checkPhoneBuild(): Promise<void> {
  const temporaryDirectory = fs.mkdtempSync(join(tmpdir(), 'yardbook-phone-'));
  const projectDirectory = join(temporaryDirectory, 'project');
  const outputDirectory = join(temporaryDirectory, 'export');
  try {
    for (const platform of PLATFORMS) checkNativeModules(platform);

    generateNativeProjects(projectDirectory);
    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);

    exportBundles(outputDirectory);
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

void checkPhoneBuild();
