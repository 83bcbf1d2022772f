/** Only a browser has a title to show. */
export const PageTitle = (_: { title: string }) => null;
