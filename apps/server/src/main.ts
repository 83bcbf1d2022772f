#!/usr/bin/env node
import { program } from 'commander';
import { accountCommand } from './cli/account.ts';
import { coachCommand } from './cli/coach.ts';
import { demoCommand } from './cli/demo.ts';
import { exportCommand } from './cli/export.ts';
import { importCommand } from './cli/import.ts';
import { importsCommand } from './cli/imports.ts';
import { serveCommand } from './cli/serve.ts';
import { swimmersCommand } from './cli/swimmers.ts';
import { OperatorError } from './operator-error.ts';

program.name('swimtrack').description('Swimming Standards Tracker: server and data tools');
program.addCommand(serveCommand);
program.addCommand(demoCommand);
program.addCommand(importCommand);
program.addCommand(importsCommand);
program.addCommand(exportCommand);
program.addCommand(swimmersCommand);
program.addCommand(accountCommand);
program.addCommand(coachCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? `swimtrack: ${error.message}` : error);
  process.exit(1);
}
