const { withAndroidFile } = require('./with-android-file');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** `blockedPermissions` would also remove INTERNET from debug builds, which need it for Metro. */
module.exports = function withNoReleaseInternet(config) {
  return withAndroidFile(config, 'app/src/release/AndroidManifest.xml', RELEASE_MANIFEST);
};
