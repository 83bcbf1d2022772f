import { pipeline } from 'node:stream/promises';
import { dataCommand, withData, type DataOptions } from './data-command.ts';
import { keepHeapSmall } from './heap.ts';

export const exportCommand = dataCommand('export')
  .description('write teams, swimmers, meets and swims to stdout, as a feed that import reads')
  .action(async (options: DataOptions) => {
    const { exportFeed } = await import('../results/export/export-feed.ts');
    keepHeapSmall();
    await withData(options, ({ db }) =>
      pipeline(exportFeed(db), process.stdout, { end: false }).catch((error: NodeJS.ErrnoException) => {
        // A reader such as `head` may stop early.
        if (error.code !== 'EPIPE') throw error;
      }),
    );
  });
