import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  /** Android's back button, Escape on a keyboard, or VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app while it is rendered. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
