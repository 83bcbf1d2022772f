#!/usr/bin/env node
import { program } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { accountCommand } from './cli/account.ts';
import { coachCommand } from './cli/coach.ts';
import { backupCommand, restoreCommand } from './cli/backup.ts';
import { demoCommand } from './cli/demo.ts';
import { exportCommand } from './cli/export.ts';
import { importCommand } from './cli/import.ts';
import { importsCommand } from './cli/imports.ts';
import { readCommand } from './cli/read.ts';
import { serveCommand } from './cli/serve.ts';
import { swimmersCommand } from './cli/swimmers.ts';
import { teamsCommand } from './cli/teams.ts';
import { storageFault } from './db/storage-fault.ts';
import { OperatorError } from './operator-error.ts';

program
  .name('swimtrack')
  .version(manifest.version)
  .description('Swimming Standards Tracker: server and data tools');
program.addCommand(serveCommand);
program.addCommand(demoCommand);
program.addCommand(importCommand);
program.addCommand(importsCommand);
program.addCommand(readCommand);
program.addCommand(exportCommand);
program.addCommand(swimmersCommand);
program.addCommand(teamsCommand);
program.addCommand(accountCommand);
program.addCommand(coachCommand);
program.addCommand(backupCommand);
program.addCommand(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  const fault = error instanceof OperatorError ? error.message : storageFault(error);
  console.error(fault ? `swimtrack: ${fault}` : error);
  process.exit(1);
}
