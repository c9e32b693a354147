const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withXmlResource = require('./withXmlResource');

const RESOURCE_NAME = 'shortcuts';
const META_DATA_NAME = 'android.app.shortcuts';
const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';

// modules/shortcut-link holds the activity, and the labels, phrases and icon of each id.
const SHORTCUT_ACTIVITY = 'app.stillspring.shortcutlink.ShortcutActivity';
const SHORTCUT_IDS = ['meditation', 'morning', 'guided'];

function createIntent(packageName, attributes = {}) {
  return {
    $: {
      'android:action': 'android.intent.action.VIEW',
      'android:targetPackage': packageName,
      'android:targetClass': SHORTCUT_ACTIVITY,
      ...attributes,
    },
  };
}

function createShortcut(id, config) {
  return {
    $: {
      'android:shortcutId': id,
      'android:icon': `@drawable/shortcut_${id}`,
      'android:shortcutShortLabel': `@string/shortcut_${id}_short`,
      'android:shortcutLongLabel': `@string/shortcut_${id}_long`,
    },
    intent: createIntent(config.android.package, {
      'android:data': `${config.scheme}://start/${id}`,
    }),
    'capability-binding': {
      $: { 'android:key': CAPABILITY },
      'parameter-binding': {
        $: { 'android:key': 'feature', 'android:value': `@array/shortcut_${id}_phrases` },
      },
    },
  };
}

/** Declares the launcher shortcuts and binds them to the assistant's "open a feature" request. */
module.exports = function withAndroidShortcuts(config) {
  const xml = {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      capability: {
        $: { 'android:name': CAPABILITY },
        'shortcut-fulfillment': { parameter: { $: { 'android:name': 'feature' } } },
        // The fallback for a request that matches no shortcut opens the app.
        intent: createIntent(config.android.package),
      },
      shortcut: SHORTCUT_IDS.map((id) => createShortcut(id, config)),
    },
  };

  return withAndroidManifest(withXmlResource(config, { name: RESOURCE_NAME, xml }), (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['meta-data'] = [
      ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA_NAME),
      { $: { 'android:name': META_DATA_NAME, 'android:resource': `@xml/${RESOURCE_NAME}` } },
    ];
    return modConfig;
  });
};
