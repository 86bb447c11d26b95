import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';
import type { ConfigPlugin, ModPlatform } from 'expo/config-plugins';

import { withAndroidBackupDisabled } from '../with-android-backup-disabled';
import { withShareExtensionName } from '../with-share-extension-name';
import { withShareReplayGuard } from '../with-share-replay-guard';
import { withUrlCacheDisabled } from '../with-url-cache-disabled';

// `expo config --type introspect` skips mods that write files, so these run on a temporary project.
let projectRoot: string;

function writeProjectFile(relativePath: string, contents: string): void {
  const filePath = path.join(projectRoot, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

async function runPlugin(plugin: ConfigPlugin, platform: ModPlatform): Promise<void> {
  const config = plugin({ name: 'Keepspoon', slug: 'keepspoon' });
  await compileModsAsync(config, { projectRoot, platforms: [platform] });
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'keepspoon-plugins-'));
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

it.each(['cloud-backup', 'device-transfer'])('excludes the files directory from %s', async (section) => {
  writeProjectFile(
    'android/app/src/main/AndroidManifest.xml',
    '<manifest><application android:name=".MainApplication" /></manifest>',
  );

  await runPlugin(withAndroidBackupDisabled, 'android');

  const rulesXml = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
  const [, sectionXml] = rulesXml.split(`${section}>`);
  expect(sectionXml).toContain('<exclude domain="file" path="." />');
});

it('inserts the share replay guard once, before super.onCreate', async () => {
  const activityPath = 'android/app/src/main/java/app/keepspoon/MainActivity.kt';
  writeProjectFile(
    activityPath,
    'override fun onCreate(savedInstanceState: Bundle?) {\n  super.onCreate(null)\n}',
  );

  await runPlugin(withShareReplayGuard, 'android');
  await runPlugin(withShareReplayGuard, 'android');

  expect(readProjectFile(activityPath).match(/ACTION_MAIN|super\.onCreate/g)).toEqual([
    'ACTION_MAIN',
    'super.onCreate',
  ]);
});

it('changes only the display name of the share extension', async () => {
  const plistPath = 'ios/expo-sharing-extension/Info.plist';
  const createPlist = (displayName: string): string =>
    `<key>CFBundleDisplayName</key>\n<string>${displayName}</string>\n<key>CFBundleName</key>\n<string>$(PRODUCT_NAME)</string>`;
  writeProjectFile(plistPath, createPlist('$(PRODUCT_NAME)'));

  await runPlugin(withShareExtensionName, 'ios');

  expect(readProjectFile(plistPath)).toBe(createPlist('Keepspoon'));
});

it('disables the URL cache once, before React Native is set up', async () => {
  const delegatePath = 'ios/Keepspoon/AppDelegate.swift';
  writeProjectFile(delegatePath, 'func application() {\n  let delegate = ReactNativeDelegate()\n}');

  await runPlugin(withUrlCacheDisabled, 'ios');
  await runPlugin(withUrlCacheDisabled, 'ios');

  expect(readProjectFile(delegatePath).match(/diskCapacity: 0|ReactNativeDelegate/g)).toEqual([
    'diskCapacity: 0',
    'ReactNativeDelegate',
  ]);
});
