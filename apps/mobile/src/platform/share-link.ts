import { Share } from 'react-native';

/** Opens the share sheet. Null in a browser that has none. */
export const shareLink: ((url: string) => Promise<unknown>) | null = (url) => Share.share({ message: url });
