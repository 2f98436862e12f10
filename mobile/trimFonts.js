const { execFileSync } = require('node:child_process');

/** Brings ./trimmed up to date. Metro and Jest each call this as they start. */
module.exports = () =>
  execFileSync(process.execPath, ['--import', 'tsx', '../scripts/trimFonts.mjs'], {
    cwd: __dirname,
    stdio: 'inherit',
  });
