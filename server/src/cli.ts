import { Command } from 'commander';
import { addBackupCommands } from './commands/backup';
import { reportFailure } from './commands/explainFailure';
import { addImportCommands } from './commands/import';
import { addReportsCommands } from './commands/reports';
import { addServeCommand } from './commands/serve';
import { VERSION } from './version';

const program = new Command('music-social')
  .version(VERSION)
  .description('Settings come from the environment.');
for (const add of [addServeCommand, addImportCommands, addBackupCommands, addReportsCommands]) add(program);

await program.parseAsync().catch(reportFailure);
