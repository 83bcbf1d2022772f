/** A phone already holds the app's own files. */
export function keepAppOffline(): void {}

export async function loadEveryScreen(): Promise<void> {}
