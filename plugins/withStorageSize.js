const { withGradleProperties } = require('expo/config-plugins');

// Android limits AsyncStorage to 6 MB by default; five years of records need about 15 MB.
const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, SIZE_PROPERTY] };
  });
};
