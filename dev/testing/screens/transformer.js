const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

/** Only Babel has the plugin that compiles worklets, such as the callbacks of these hooks. */
const WORKLET_PATTERN = /\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\s*[(<]/;
/**
 * Test code imports modules that register hooks, which Jest allows only before the first test. The
 * client's background work can outlast a test file, and Jest loads no module after that.
 */
const EAGER_IMPORTS_PATTERN = /\.test\.tsx$|\/(dev\/(testing|fakes)|packages\/(client|core))\//;

function getParserOptions(source, filePath) {
  if (/\.tsx?$/.test(filePath)) return { syntax: 'typescript', tsx: filePath.endsWith('.tsx') };
  if (!source.includes('@flow')) return { syntax: 'ecmascript', jsx: true };
  return { syntax: 'flow', jsx: true, components: true, enums: true, patternMatching: true };
}

function getSwcOptions(source, filePath, platform) {
  return {
    swcrc: false,
    sourceMaps: true,
    inputSourceMap: false,
    // An import is evaluated on first use, so a test file loads only the screens that it renders.
    module: { type: 'commonjs', lazy: !EAGER_IMPORTS_PATTERN.test(filePath) && { patterns: ['.'] } },
    jsc: {
      parser: getParserOptions(source, filePath),
      target: 'es2022',
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
        optimizer: { globals: { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } } },
      },
    },
  };
}

/** SWC compiles every file that does not need Babel, in a fraction of the time. */
exports.createTransformer = ({ platform }) => {
  const babelTransformer = babelJest.createTransformer({
    presets: [require.resolve('babel-preset-expo')],
    caller: { name: 'metro', bundler: 'metro', platform },
  });
  const selectTransformer = (source, filePath) =>
    WORKLET_PATTERN.test(source)
      ? babelTransformer
      : swcJest.createTransformer(getSwcOptions(source, filePath, platform));

  return {
    getCacheKey: (source, filePath, options) =>
      selectTransformer(source, filePath).getCacheKey(source, filePath, options),
    process: (source, filePath, options) =>
      selectTransformer(source, filePath).process(source, filePath, options),
  };
};
