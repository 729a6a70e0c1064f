import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { join } from 'node:path';
import { writeWidgetFiles } from '../../../scripts/widget/writeWidgetFiles';
import { readBundledDataset } from './readBundledDataset';

/**
 * Writes the iOS widget's script and cells at every prebuild, so also on EAS. Dangerous mods run
 * first, so the folder exists by the time that the widget's Xcode target is made.
 */
const withWidgetFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const folder = join(mod.modRequest.projectRoot, 'targets/widget/assets/timeline');
      writeWidgetFiles(readBundledDataset().packed, folder);
      return mod;
    },
  ]);

export default withWidgetFiles;
