import { getDocumentAsync } from 'expo-document-picker';
import type * as Native from './pick-file';

const asPicked = (file: File): Native.PickedFile => ({
  name: file.name,
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
});

export const pickFiles: typeof Native.pickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return assets?.flatMap(({ file }) => (file ? asPicked(file) : [])) ?? [];
};

export const watchDrops: typeof Native.watchDrops = (onHover, onDrop) => {
  const stopped = new AbortController();
  const on = (name: 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void) =>
    window.addEventListener(
      name,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // The browser would otherwise leave the app to show the file.
        event.preventDefault();
        handle(event);
      },
      { signal: stopped.signal },
    );
  on('dragover', () => onHover(true));
  on('dragleave', ({ relatedTarget }) => onHover(relatedTarget !== null));
  on('drop', ({ dataTransfer }) => {
    onHover(false);
    onDrop(Array.from(dataTransfer?.files ?? [], asPicked));
  });
  return () => stopped.abort();
};
