const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// An include list excludes everything else, and so the API keys in the shared preferences.
const DATABASE_AND_PREFERENCES = ['SQLite', 'mmkv'];
// Android stops backing up an app whose data exceeds 25 MB, so lab originals are left out of the
// cloud backup. Device transfer has no such quota.
const ALL_DIRECTORIES = [...DATABASE_AND_PREFERENCES, 'attachments'];

function formatIncludes(directories) {
  return directories.map((path) => `<include domain="file" path="${path}" />`).join('\n');
}

const RULE_FILES = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>
${formatIncludes(DATABASE_AND_PREFERENCES)}
<include domain="file" path="attachments" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`,
  // Android 12 and later.
  data_extraction_rules: `<data-extraction-rules>
<cloud-backup>
${formatIncludes(DATABASE_AND_PREFERENCES)}
</cloud-backup>
<device-transfer>
${formatIncludes(ALL_DIRECTORIES)}
</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const xmlDirectory = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  for (const [name, rules] of Object.entries(RULE_FILES)) {
    const xml = `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`;
    await writeFile(join(xmlDirectory, `${name}.xml`), xml);
  }
  return config;
}

function setBackupAttributes(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

/**
 * Replaces expo-secure-store's backup rules, which leave out the database. That plugin needs
 * `configureAndroidBackup: false`.
 */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, setBackupAttributes), [
    'android',
    writeRuleFiles,
  ]);
};
