const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING_BLOCK = `
if (project.hasProperty('ROUSEBELL_STORE_FILE')) {
    def releaseSigningConfig = android.signingConfigs.create('release')
    releaseSigningConfig.storeFile = file(project.property('ROUSEBELL_STORE_FILE'))
    releaseSigningConfig.storePassword = project.property('ROUSEBELL_STORE_PASSWORD')
    releaseSigningConfig.keyAlias = project.property('ROUSEBELL_KEY_ALIAS')
    releaseSigningConfig.keyPassword = project.property('ROUSEBELL_KEY_PASSWORD')
    android.buildTypes.release.signingConfig = releaseSigningConfig
} else {
    logger.warn('ROUSEBELL_STORE_FILE is not set: a release build is signed with the public debug key')
}
`;

/** Signs release builds from Gradle properties, so that no secret is stored in android/. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (modConfig) => {
    const buildFile = modConfig.modResults;
    if (!buildFile.contents.includes(SIGNING_BLOCK)) buildFile.contents += SIGNING_BLOCK;
    return modConfig;
  });
};
