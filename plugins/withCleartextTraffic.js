const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Lets the Web Page tool open http:// addresses. Android has no setting for web views alone; the
 * API client still refuses an address that is not HTTPS.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return modConfig;
  });
