const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Exported by dependencies of expo-notifications and AppCompat, for push and for profiling tools. */
const RECEIVER_NAMES = [
  'com.google.firebase.iid.FirebaseInstanceIdReceiver',
  'androidx.profileinstaller.ProfileInstallReceiver',
];

module.exports = function withNoLibraryReceivers(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => !RECEIVER_NAMES.includes(receiver.$['android:name']),
    );
    application.receiver = [
      ...otherReceivers,
      ...RECEIVER_NAMES.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    return modConfig;
  });
};
