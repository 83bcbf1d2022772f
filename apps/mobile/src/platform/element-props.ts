import type { ReactNode } from 'react';
import type { TextProps, ViewProps } from 'react-native';

// The props that mean the same on a phone and on the web.

type Described = 'role' | 'testID' | 'accessible' | 'accessibilityHint' | `aria-${string}`;

export type BoxProps = Pick<ViewProps, Extract<keyof ViewProps, Described> | 'style'> & {
  children?: ReactNode;
};

export interface TapAreaProps extends BoxProps {
  onPress: () => void;
  disabled?: boolean;
}

export interface WordsProps extends Pick<
  TextProps,
  'role' | 'testID' | 'aria-label' | 'style' | 'numberOfLines' | 'allowFontScaling' | 'maxFontSizeMultiplier'
> {
  'aria-level'?: number;
  children?: ReactNode;
}
