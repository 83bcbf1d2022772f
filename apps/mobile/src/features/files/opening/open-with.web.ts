import type * as Native from './open-with';

export const redirectSystemPath: typeof Native.redirectSystemPath = ({ path }) => path;
