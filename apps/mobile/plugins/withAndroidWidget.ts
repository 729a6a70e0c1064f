import { WIDGET_NAME, wording } from '@sunny/widget';
import { AndroidConfig, withPlugins, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';

/** The widget's card in Android's picker, as string resources. */
export const pickerTexts = (language: keyof typeof wording) => ({
  widget_title: wording[language].title,
  widget_description: wording[language].description,
});

const WIDGET: Widget = {
  name: WIDGET_NAME,
  label: '@string/widget_title',
  description: '@string/widget_description',
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60_000,
};

const withAndroidWidget: ConfigPlugin = (config) => {
  config = withStringsXml(config, (mod) => {
    const defaults = Object.entries(pickerTexts('en')).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(defaults, mod.modResults);
    return mod;
  });
  return withPlugins(config, [['react-native-android-widget', { widgets: [WIDGET] }]]);
};

export default withAndroidWidget;
