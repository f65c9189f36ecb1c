const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function requireServer(mod) {
  if (!/^https:\/\/[^/]+$/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to your server’s address, such as https://farm.example.com');
  }
  return mod;
}

function requireMapsKey(mod) {
  if (!process.env.GOOGLE_MAPS_API_KEY)
    throw new Error('Set GOOGLE_MAPS_API_KEY: on Android the map crashes without one.');
  return mod;
}

/** Refuses to generate a native project for an app that could not work. */
module.exports = (config) =>
  withInfoPlist(
    withAndroidManifest(config, (mod) => requireMapsKey(requireServer(mod))),
    requireServer,
  );
