import { getSystemErrorMap } from 'node:util';

/** A fault that whoever ran the command can mend. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** The system's own words for a failed call, such as "permission denied". */
export function systemReason(error: unknown): string | undefined {
  const { errno, syscall } = error as NodeJS.ErrnoException;
  return errno && syscall ? getSystemErrorMap().get(errno)?.[1] : undefined;
}

/** A `catch` handler that puts `what` could not be done before the system's reason, and passes on the rest. */
export const explainAs =
  (what: string) =>
  (error: unknown): never => {
    const reason = systemReason(error);
    throw reason ? new OperatorError(`${what}: ${reason}.`) : error;
  };
