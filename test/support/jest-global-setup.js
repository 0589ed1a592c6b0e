const { execFileSync } = require('node:child_process')

// The script runs under tsx, because Jest resolves no path alias in its global setup.
module.exports = function setUpJestRun() {
  execFileSync(process.execPath, ['--require', 'tsx/cjs', require.resolve('./write-database-template.ts')], { stdio: 'inherit' })
}
