/**
 * npm runs this after every install in a clone, where it must do nothing. It also runs it when another
 * project installs this one from git, which is that install's only chance to build.
 */
import fs from 'node:fs';
import { buildServer, buildWeb, install, ROOT } from './steps.mjs';

const installingInto = fs.realpathSync(process.env.npm_config_local_prefix ?? ROOT);

if (installingInto !== fs.realpathSync(ROOT)) {
  // For a git install npm has fetched the build tools already. For a folder it has not.
  if (!fs.existsSync('node_modules')) await install();
  await Promise.all([buildServer(), buildWeb()]);
}
