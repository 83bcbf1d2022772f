import { explainAs, OperatorError } from '../operator-error.ts';
import { dataCommand } from './data-command.ts';
import { readOptionsOf, withReadFlags, type ReadFlags } from './read-flags.ts';

export const readCommand = withReadFlags(
  dataCommand('read')
    .description('write what a file holds to stdout as JSON, and store nothing')
    .argument('<file>'),
).action(async (file: string, flags: ReadFlags) => {
  const [{ readFile }, { contentsOf }, { ReadError }, { withFlagHint }] = await Promise.all([
    import('@swimtrack/formats/read-file'),
    import('@swimtrack/formats/contents/file-contents'),
    import('@swimtrack/formats/read-error'),
    import('../results/import/files/flag-hint.ts'),
  ]);
  const contents = await readFile(file, readOptionsOf(flags))
    .then(contentsOf)
    .catch((error: Error) => {
      if (error instanceof ReadError) throw new OperatorError(`${file}: ${withFlagHint(error)}`);
      return explainAs(`Cannot read ${file}`)(error);
    });
  console.log(JSON.stringify(contents));
});
