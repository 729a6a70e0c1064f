const { WIDGET_NAME } = require('@sunny/widget');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: WIDGET_NAME,
  displayName: config.name,
  bundleIdentifier: '.widget',
  // The app's own. The plugin's default of 18.0 would leave older phones without a widget.
  deploymentTarget: '16.4',
  frameworks: ['JavaScriptCore'],
  entitlements: config.ios.entitlements,
});
