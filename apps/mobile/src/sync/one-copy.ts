import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Gives a function that returns the last value it was given for as long as new ones equal it. Verdicts are
 * remembered by object, so what one screen has worked out from such a value serves the next.
 */
export function oneCopy<Value extends object>(): (value: Value) => Value {
  let last: Value | undefined;
  return (value) => {
    if (!last || replaceEqualDeep(last, value) !== last) last = value;
    return last;
  };
}
