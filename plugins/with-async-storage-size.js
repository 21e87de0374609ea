const { withGradleProperties } = require('expo/config-plugins')

const DATABASE_SIZE_MB = 256

/** Raises Android's AsyncStorage limit from 6 MB, which the offline cache exceeds. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB'
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: String(DATABASE_SIZE_MB) },
    ]
    return gradleConfig
  })
}
