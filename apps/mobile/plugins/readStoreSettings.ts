import { SettingError } from '@sunny/settings';

/** What identifies a build to the app stores and to EAS. An empty variable counts as unset. */
export function readStoreSettings(env: Readonly<Record<string, string | undefined>>) {
  const read = (name: string, form: RegExp, example: string) => {
    const value = env[name]?.trim() || undefined;
    if (value === undefined || form.test(value)) return value;
    throw new SettingError(`${name} must look like ${example}, not "${value}".`);
  };

  return {
    // One id serves both stores: Apple refuses underscores, and Android hyphens.
    bundleId:
      read('SUNNY_BUNDLE_ID', /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'nl.example.terraces') ??
      'com.example.sunnyterraces',
    appleTeamId: read('SUNNY_APPLE_TEAM_ID', /^[A-Z\d]{10}$/, 'ABCDE12345'),
    buildNumber: Number(read('SUNNY_BUILD_NUMBER', /^[1-9]\d{0,8}$/, '12') ?? 1),
    easProjectId: read('SUNNY_EAS_PROJECT_ID', /^[\da-f-]{36}$/i, 'a UUID'),
  };
}
