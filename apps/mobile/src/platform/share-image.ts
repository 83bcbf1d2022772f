import { shareAsync } from 'expo-sharing';
import type { ComponentRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Shares a picture of a view that is on screen: by the share sheet on a phone, as a download on the web. */
export async function shareImage(view: ComponentRef<typeof View>, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', fileName: name });
  // iOS gives a bare path, and Android a URL.
  const url = path.startsWith('file://') ? path : `file://${path}`;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
}
