const HERMES_OPTIONS = { unstable_transformProfile: 'hermes-stable' }

// Matches the phone's bundle: the syntax that Hermes runs, and each import evaluated when it is first used.
module.exports = {
  presets: [['babel-preset-expo', { ...HERMES_OPTIONS, lazyImports: () => true }]],
  // A support module registers Jest hooks, so the tests evaluate their own imports at once.
  overrides: [{ test: [__dirname, /\.test\.tsx?$/], presets: [['babel-preset-expo', HERMES_OPTIONS]] }],
}
