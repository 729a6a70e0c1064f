import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
  $: { domain, path: '.' },
}));

/** From Android 12, allowBackup="false" stops cloud backups but not the transfer to a new phone. */
const withoutAndroidTransfer: ConfigPlugin = (config) => {
  config = withDangerousMod(config, [
    'android',
    async (mod) => {
      const res = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      const rules = { exclude: EVERYTHING };
      await XML.writeXMLAsync({
        path: join(res, 'xml/data_extraction_rules.xml'),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};

/** AsyncStorage keeps its own folder out of iOS backups. The App Group needs telling. */
const withoutAppGroupBackup: ConfigPlugin<string> = (config, appGroup) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      tag: 'without-backups',
      comment: '    //',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      newSrc: `\
    if let group = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: "${appGroup}") {
      var library = group.appendingPathComponent("Library", isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? library.setResourceValues(values)
    }`,
    }).contents;
    return mod;
  });

/** The last location is stored, and must not leave the phone in a backup. */
const withoutBackups: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withoutAppGroupBackup(withoutAndroidTransfer(config), appGroup);

export default withoutBackups;
