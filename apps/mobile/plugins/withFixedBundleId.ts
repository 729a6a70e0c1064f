import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { appendFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Xcode reads the app config again at each build, without the shell's variables. The app would then
 * write to the default id's App Group, where the widget never looks, and nothing would report it.
 */
const withFixedBundleId: ConfigPlugin<{ bundleId: string }> = (config, { bundleId }) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, '.xcode.env');
      appendFileSync(file, `\nexport SUNNY_BUNDLE_ID=${bundleId}\n`);
      return mod;
    },
  ]);

export default withFixedBundleId;
