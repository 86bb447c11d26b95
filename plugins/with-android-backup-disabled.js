const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUSIONS = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Excludes all app data from cloud backup and from device-to-device transfer.
 * Since Android 12, `allowBackup="false"` no longer stops the transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withAndroidBackupDisabled(config) {
  const configWithRulesFile = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRulesFile, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

module.exports = { withAndroidBackupDisabled };
