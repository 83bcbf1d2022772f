import { eventName } from '@swimtrack/core/event';
import { meetCutName } from '@swimtrack/core/season-planning/meet';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { openGoalFor, type GoalAim } from './goal-link';

interface GoalButtonProps {
  swimmerId: string;
  aim: GoalAim;
  /** Closes a sheet that would otherwise stay over the goal. */
  onLeave?: () => void;
  /** Words on the cut, which become part of the button. */
  children?: ReactNode;
}

/** The flag beside a cut, which makes it a goal. */
export function GoalButton({ swimmerId, aim, onLeave, children }: GoalButtonProps) {
  const purpose = `Make ${eventName(aim.cut.event)} ${meetCutName(aim.meet, aim.cut.level)} a goal`;
  return (
    <Touchable
      {...(children ? { accessibilityHint: purpose } : { 'aria-label': purpose })}
      style={styles.button}
      onPress={() => {
        onLeave?.();
        openGoalFor(swimmerId, aim);
      }}
    >
      {children}
      <Flag size={children ? 14 : 18} color={useColors().accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs + 2 },
});
