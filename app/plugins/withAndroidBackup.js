import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod } = configPlugins;

// AsyncStorage is a SQLite database. An `include` rule excludes every other domain.
const INCLUDE_DATABASES = '<include domain="database" path="." />';

const RULES_BY_FILE_NAME = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>${INCLUDE_DATABASES}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${INCLUDE_DATABASES}</cloud-backup>
  <device-transfer>${INCLUDE_DATABASES}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const xmlDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(xmlDirectory, { recursive: true });
  for (const [fileName, rules] of Object.entries(RULES_BY_FILE_NAME)) {
    await writeFile(path.join(xmlDirectory, fileName), rules);
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Puts progress in Android's backup and device transfer, but no session token or course file. */
export const withAndroidBackup = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
