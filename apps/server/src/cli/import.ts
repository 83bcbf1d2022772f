import { dataCommand, withData, type DataOptions } from './data-command.ts';

export const importCommand = dataCommand('import')
  .description('import results, standards and records')
  .argument('<path...>', 'files or folders')
  .action((paths: string[], options: DataOptions) =>
    withData(options, async (database) => {
      const { readFile } = await import('@swimtrack/formats/read-file');
      const { importReading } = await import('../features/imports/import-reading.ts');
      for (const source of paths) {
        const { counts } = await importReading(database, await readFile(source, {}), { source });
        console.error(source, counts);
      }
    }),
  );
