import type * as Native from './server-address';

export const serverAddress: typeof Native.serverAddress = () => location.origin;
export const restartOnServer: typeof Native.restartOnServer = null;
