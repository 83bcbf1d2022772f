import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
  /** The encoding of text content. */
  encoding?: 'utf8' | 'base64';
}

/** Opens the share sheet on a phone, and downloads the file on the web. */
export async function shareFile({ name, mimeType, content, encoding = 'utf8' }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\:]/g, '-'));
  file.create({ overwrite: true });
  await file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
