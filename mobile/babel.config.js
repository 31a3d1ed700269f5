const { resolveServerUrl } = require('./scripts/serverUrl');

module.exports = api => {
  const serverUrl = resolveServerUrl({
    configuredUrl: api.cache.using(() => process.env.BEATLINE_SERVER_URL),
    isRelease: !api.env(['development', 'test']),
    platform: api.caller(caller => caller?.platform),
  });

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [['transform-define', { 'process.env.BEATLINE_SERVER_URL': serverUrl }]],
  };
};
