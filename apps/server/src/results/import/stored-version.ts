import { OperatorError } from '../../operator-error.ts';

/** Refuses stored JSON of a shape that only a later release knows. What has no version is from release 0.1. */
export function checkVersion(version: number | null | undefined, newestKnown: number): void {
  if (version && version > newestKnown)
    throw new OperatorError('A later release of swimtrack stored this import. Use that release.');
}
