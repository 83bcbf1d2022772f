import { parseTypedTime } from '@swimtrack/core/time';
import { TIME_HELP, TimeField, type FieldProps } from './field';

const UNFINISHED = /^\s*(0*|\d*:\d?|[\d:]*[.,]|\d\d?[.,]\d\d[.,])\s*$/;

/** A time field with nothing to submit: it objects as the user types, but not to a time half typed. */
export function LiveTimeField({ value = '', ...props }: FieldProps) {
  const isWrong = parseTypedTime(value) === null && !UNFINISHED.test(value);
  return <TimeField maxLength={10} {...props} value={value} error={isWrong ? TIME_HELP : undefined} />;
}
