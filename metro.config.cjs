const { getDefaultConfig } = require("expo/metro-config");

const { env } = require("node:process");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm", "grid");

const RELEASE_SETTINGS = [
  ["EXPO_PUBLIC_SERVER_URL", /^https:\/\/\S+$/, "your server's https:// address"],
  ["EXPO_PUBLIC_MAPBOX_TOKEN", /^pk\.\S+$/, "a public Mapbox token (pk.…)"],
];

// Gradle and Xcode both bundle through Metro, so this stops any release that could not work.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  const isPhoneRelease = !options.dev && ["ios", "android"].includes(options.platform);
  for (const [name, form, meaning] of isPhoneRelease ? RELEASE_SETTINGS : []) {
    if (!form.test(env[name] ?? "")) {
      throw new Error(`A release build needs ${name} in .env: set it to ${meaning}.`);
    }
  }
  return getTransformOptions(entries, options, ...rest);
};

module.exports = config;
