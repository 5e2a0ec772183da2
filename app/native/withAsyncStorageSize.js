const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';

/** Sets the maximum size of AsyncStorage's database on Android. The library's default is 6 MB. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY),
      { type: 'property', key: SIZE_PROPERTY, value: String(megabytes) },
    ],
  }));
