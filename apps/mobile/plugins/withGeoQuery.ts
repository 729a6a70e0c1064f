import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const OPENS_GEO_LINKS = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'geo' } }],
};

/** From Android 11, an app sees only the kinds of other apps that it names: here, maps. */
const withGeoQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const [queries] = mod.modResults.manifest.queries;
    const intent = [...(queries?.intent ?? []), OPENS_GEO_LINKS];
    mod.modResults.manifest.queries = [{ ...queries, intent }];
    return mod;
  });

export default withGeoQuery;
