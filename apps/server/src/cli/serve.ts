import path from 'node:path';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { openData } from '../ops/data-folder/open-data.ts';
import type { Address } from '../http/listen.ts';
import { dataCommand, type DataOptions } from './data-command.ts';

function parsePort(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('Use 0 to 65535.');
  return Number(text);
}

export const withAddressOptions = (command: Command, defaultPort: number) =>
  command
    .addOption(
      new Option('--port <number>', 'the port; 0 picks a free one')
        .env('PORT')
        .default(defaultPort)
        .argParser(parsePort),
    )
    .option('--host <address>', 'the address to listen on', '127.0.0.1');

function commandAsTyped(): string {
  if (process.env.npm_lifecycle_event === 'npx') return 'npx swimtrack';
  return process.env.npm_package_name === 'swimtrack' ? 'npm run -s swimtrack --' : 'swimtrack';
}

async function aboutPremium(): Promise<string> {
  const { premiumForAll, apple, google } = (await import('../settings.ts')).readSettings(process.env);
  if (premiumForAll) return 'Every account has Premium.';
  if (apple || google) return 'Premium is on sale in the phone app.';
  return 'Premium is not on sale here. To give it to every account, start with PREMIUM_FOR_ALL=true.';
}

export const serveCommand = withAddressOptions(dataCommand('serve'), 3000)
  .description('serve the API and the web app')
  .action(async (options: DataOptions & Address, serve: Command) => {
    const [{ listen }, database] = await Promise.all([import('../http/listen.ts'), openData(options)]);
    const url = await listen(database, { demo: false, localPurchases: false }, options);
    const sameData = serve.getOptionValueSource('data') === 'cli' ? ` --data "${options.data}"` : '';
    const place = database.engine.name === 'sqlite' ? path.resolve(options.data) : 'PostgreSQL';
    console.error(`Swimming Standards Tracker is at ${url}
Its data is in ${place}
${await aboutPremium()}

Next: open it, create an account and add a swimmer.
To load meet results, in another terminal:  ${commandAsTyped()} import FILE_OR_FOLDER${sameData}`);
  });
