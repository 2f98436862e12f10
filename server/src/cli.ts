import { Command } from 'commander';
import { addBackupCommands } from './commands/backup';
import { addDemoCommands } from './commands/demo';
import { explainFailure } from './commands/explainFailure';
import { addImportCommands } from './commands/import';
import { addReportsCommands } from './commands/reports';
import { addServeCommand } from './commands/serve';
import { VERSION } from './version';

const program = new Command('music-social')
  .version(VERSION)
  .description('Settings come from the environment.');
for (const add of [
  addServeCommand,
  addImportCommands,
  addBackupCommands,
  addReportsCommands,
  addDemoCommands,
])
  add(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error) ?? error);
  process.exitCode = 1;
}
