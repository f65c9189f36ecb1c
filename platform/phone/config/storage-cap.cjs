const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage holds 6 MB unless this is raised, and one large farm is several times that. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: [...mod.modResults.filter((entry) => entry.key !== key), { type: 'property', key, value: '2048' }],
  }));
