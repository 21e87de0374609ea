const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const PERMISSION = 'android.permission.READ_MEDIA_IMAGES'

/**
 * expo-screen-capture declares the photo permission for Android 13 only. The manifest merger would
 * copy those bounds to the app's declaration, and the backup could read no photo on later versions.
 */
module.exports = function withUnboundedPhotoPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults)
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== PERMISSION,
    )
    manifest['uses-permission'] = [
      ...otherPermissions,
      {
        $: {
          'android:name': PERMISSION,
          'tools:remove': 'android:minSdkVersion,android:maxSdkVersion',
        },
      },
    ]
    return manifestConfig
  })
}
