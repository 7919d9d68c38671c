const reactNativeTransformer = require('@react-native/metro-babel-transformer');
const svgTransformer = require('react-native-svg-transformer/react-native');

/** Throws, and so fails the bundle, when the variant's settings are invalid. */
function declareBuildSettings(variant) {
  const {settings, errorMessage} = JSON.parse(
    process.env.HONULOG_SETTINGS_BY_VARIANT,
  )[variant];
  if (errorMessage) {
    throw new Error(errorMessage);
  }
  return `const BUILD_SETTINGS = ${JSON.stringify(settings)};`;
}

module.exports = {
  getCacheKey: reactNativeTransformer.getCacheKey,
  transform(input) {
    if (input.filename !== 'index.js') {
      return svgTransformer.transform(input);
    }
    const variant = input.options.dev ? 'debug' : 'release';
    return svgTransformer.transform({
      ...input,
      src: declareBuildSettings(variant) + input.src,
    });
  },
};
