const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** On Android, AsyncStorage refuses writes past 6 MB unless this Gradle property says more. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((entry) => entry.key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return mod;
  });
};
