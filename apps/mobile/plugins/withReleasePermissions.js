const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/**
 * Removes Android permissions from release builds only. `android.blockedPermissions` applies to
 * every variant, and a development build needs INTERNET to reach Metro. Gradle merges the release
 * source set's manifest over the app's and the libraries', so no flag has to be set at build time.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ removedPermissions: string[] }>}
 */
module.exports = function withReleasePermissions(config, { removedPermissions }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await fs.mkdir(directory, { recursive: true });
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(directory, 'AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': removedPermissions.map((name) => ({
              $: { 'android:name': name, 'tools:node': 'remove' },
            })),
          },
        },
      );
      return modConfig;
    },
  ]);
};
