const ANDROID_EMULATOR_SERVER_URL = 'http://10.0.2.2:8000';
const IOS_SIMULATOR_SERVER_URL = 'http://localhost:8000';

/**
 * Returns the server address to compile into a bundle, without a trailing slash.
 *
 * @param {{ configuredUrl?: string, isRelease: boolean, platform?: string }} options
 * @returns {string}
 */
function resolveServerUrl({ configuredUrl = '', isRelease, platform }) {
  if (!configuredUrl && !isRelease) {
    return platform === 'android' ? ANDROID_EMULATOR_SERVER_URL : IOS_SIMULATOR_SERVER_URL;
  }

  const allowedProtocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.parse(configuredUrl);
  if (!url || !allowedProtocols.includes(url.protocol)) {
    const expected = isRelease ? 'an HTTPS URL in a release build' : 'an HTTP or HTTPS URL';
    throw new Error(`BEATLINE_SERVER_URL must be ${expected}, got "${configuredUrl}"`);
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('BEATLINE_SERVER_URL must not contain credentials, a query or a fragment');
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}

module.exports = { resolveServerUrl };
