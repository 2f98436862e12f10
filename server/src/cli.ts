import { Command } from 'commander';
import { addBackupCommands } from './commands/backup';
import { addDemoCommands } from './commands/demo';
import { addImportCommands } from './commands/import';
import { addReportsCommands } from './commands/reports';
import { addServeCommand } from './commands/serve';
import { isPassingFailure } from './db/failures';
import { OperatorError } from './operatorError';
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
  // A failed system call, such as opening a file that isn't there, explains itself.
  const explained = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  if (explained) console.error(error.message);
  else if (error instanceof Error && isPassingFailure(error))
    console.error(`The database couldn't finish the work (${error.message}). Run the command again.`);
  else console.error(error);
  process.exitCode = 1;
}
