import { eventName } from '@swimtrack/core/event';
import { cutName } from '@swimtrack/core/standards/names';
import type { PublicationFacts } from '@swimtrack/core/standards/publication';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { openGoalFor, type GoalCut, type StartingSwim } from './goal-link';

interface GoalButtonProps {
  swimmerId: string;
  cut: GoalCut;
  publication: PublicationFacts;
  from?: StartingSwim;
  /** Closes a sheet that would otherwise stay over the goal. */
  onLeave?: () => void;
  /** Words on the cut, which become part of the button. */
  children?: ReactNode;
}

/** The flag beside a cut, which makes it a goal. */
export function GoalButton({ swimmerId, cut, publication, from, onLeave, children }: GoalButtonProps) {
  const purpose = `Make ${eventName(cut.event)} ${cutName(publication, cut.level)} a goal`;
  return (
    <Touchable
      {...(children ? { accessibilityHint: purpose } : { 'aria-label': purpose })}
      style={styles.button}
      onPress={() => {
        onLeave?.();
        openGoalFor(swimmerId, cut, publication, from);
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
