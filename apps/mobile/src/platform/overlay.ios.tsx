import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './overlay';

/**
 * Not a `Modal`: iOS refuses to present one while another is open or closing, and it then never shows. A
 * refused write can offer Premium at any moment.
 */
export function Overlay({ onClose, children }: OverlayProps) {
  // The keyboard of the screen below would cover the overlay.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
        // Touches would otherwise bubble to whatever rendered the overlay.
        onStartShouldSetResponder={() => true}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
