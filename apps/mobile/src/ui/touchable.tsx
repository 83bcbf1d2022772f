import { StyleSheet } from 'react-native';
import type { TapAreaProps } from '@/platform/element-props';
import { Box, TapArea } from '@/platform/elements';
import { useIsSingleTap } from './single-tap';
import { TOUCH_TARGET } from './theme';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.45 },
});

type TouchableProps = Omit<TapAreaProps, 'onPress'> & { onPress: (() => void) | undefined };

/**
 * Anything that can be tapped, large enough for a thumb. A double tap acts once, except on a tick box, where
 * the second tap takes back the first. With nothing to do, it is a plain box.
 */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const isSingleTap = useIsSingleTap();
  if (!onPress)
    return (
      <Box testID={props.testID} style={style}>
        {props.children}
      </Box>
    );
  return (
    <TapArea
      role="button"
      {...props}
      onPress={() => {
        if (isSingleTap() || props.role === 'checkbox') onPress();
      }}
      style={[styles.target, style, props.disabled && styles.disabled]}
    />
  );
}
