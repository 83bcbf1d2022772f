/** Only a browser has a title to set. */
export function usePageTitle(_title: string): void {}
