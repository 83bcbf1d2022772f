import type { ComponentType } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { BoxProps, TapAreaProps, WordsProps } from './element-props';
import { pressOnSpace } from './space-key';

export const Box: ComponentType<BoxProps> = View;
export const Words: ComponentType<WordsProps> = Text;

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

/** Dims while it is pressed. */
export const TapArea = ({ style, ...props }: TapAreaProps) => (
  <Pressable
    {...props}
    {...(!props.disabled && pressOnSpace(props.role, props.onPress))}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);
