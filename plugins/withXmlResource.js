const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes `xml`, in xml2js form, to the Android app's `@xml/<name>` resource. */
module.exports = function withXmlResource(config, { name, xml }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app/src/main/res/xml', `${name}.xml`);
      await XML.writeXMLAsync({ path: filePath, xml });
      return modConfig;
    },
  ]);
};
