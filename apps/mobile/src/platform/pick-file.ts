import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** Null where the system does not say. */
  size: number | null;
  bytes: () => Promise<Uint8Array<ArrayBuffer>>;
}

/** A file that the picker or another app handed over. */
export const fileAt = (uri: string, name = decodeURIComponent(Paths.basename(uri))): PickedFile => ({
  name,
  size: new File(uri).size,
  bytes: () => new File(uri).bytes(),
});

/** Offers every type, since a phone knows none for .hy3 or .ev3. Empty if the user cancels. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return assets?.map(({ uri, name }) => fileAt(uri, name)) ?? [];
}

/** Only a browser has drag and drop. Returns a function that stops watching. */
export const watchDrops =
  (_onHover: (isOver: boolean) => void, _onDrop: (files: PickedFile[]) => void) => (): void => {};
