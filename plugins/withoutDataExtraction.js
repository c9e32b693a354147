const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withXmlResource = require('./withXmlResource');

const RESOURCE_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfers; this does. */
module.exports = function withoutDataExtraction(config) {
  const rules = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const xml = { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } };

  return withAndroidManifest(withXmlResource(config, { name: RESOURCE_NAME, xml }), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
