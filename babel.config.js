// React Compiler halves the time of a tap within a form, but adds 32 KB (gzip) if it compiles
// everything. It is therefore limited to the code that re-renders on such taps.
const COMPILED_SOURCES = /[\\/](src[\\/]ui|components[\\/]form)[\\/]/;

module.exports = {
  presets: [
    [
      'babel-preset-expo',
      { 'react-compiler': { sources: (fileName) => COMPILED_SOURCES.test(fileName) } },
    ],
  ],
  // Jest runs CommonJS, so it needs import() rewritten to require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
