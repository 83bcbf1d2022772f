import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** Null or 0 where it is not known. */
  size: number | null;
  bytes: () => Promise<Uint8Array<ArrayBuffer>>;
}

/** A file that the picker or another app handed over. */
export function fileAt(uri: string): PickedFile {
  const file = new File(uri);
  return { name: file.name, size: file.size, bytes: () => file.bytes() };
}

/** Offers every type, since a phone knows none for .hy3 or .ev3. Empty if the user cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return assets?.map(({ uri, name }) => ({ ...fileAt(uri), name })) ?? [];
}

/** Only a browser has drag and drop. Returns a function that stops watching. */
export const watchDrops =
  (_onHover: (isOver: boolean) => void, _onDrop: (files: PickedFile[]) => void) => (): void => {};
