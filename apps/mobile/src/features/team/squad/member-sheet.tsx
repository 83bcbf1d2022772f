import { compareEvents, eventName } from '@swimtrack/core/event';
import { reasonFor } from '@swimtrack/core/season-planning/reason';
import { useState } from 'react';
import { useToday } from '@/sync/today';
import { VerdictTag } from '@/parts/cuts/verdict-tag';
import { Tag } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Gradually } from '@/ui/gradually';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ruleAbove, space, themedStyles } from '@/ui/theme';
import { TickBox } from '@/ui/tick-box';
import { Touchable } from '@/ui/touchable';
import { NO_EVENTS, type Entered } from './data';
import type { Member } from './members';
import { toggleEntry } from './toggle-entry';

interface MemberSheetProps {
  member: Member;
  entered: Entered;
  onClose: () => void;
}

/** One swimmer's events, each with its reason. */
export function MemberSheet({ member, entered, onClose }: MemberSheetProps) {
  const styles = useStyles();

  const today = useToday();
  const [refusal, setRefusal] = useState<{ event: string; reason: string | null }>();
  const own = entered.events.get(member.id) ?? NO_EVENTS;
  const events = [...new Set([...member.verdicts.keys(), ...own])].sort(compareEvents);
  return (
    <Sheet title={member.profile.swimmer.name} onClose={onClose}>
      <Text tone="muted">
        {events.length > 0
          ? `${own.length} of ${entered.limit} entered`
          : 'This meet has no cuts for their age.'}
      </Text>
      <Card flush>
        <Gradually first={3}>
          {events.map((event, index) => {
            const verdict = member.verdicts.get(event);
            const isEntered = own.includes(event);
            return (
              <Touchable
                key={event}
                role="checkbox"
                aria-checked={isEntered}
                onPress={async () => setRefusal({ event, reason: await toggleEntry(entered, member, event) })}
                style={[styles.row, index > 0 && styles.ruled]}
              >
                <TickBox isTicked={isEntered} />
                <Column gap="xs" grow>
                  <Row wrap>
                    <Text bold grow>
                      {eventName(event)}
                    </Text>
                    {verdict ? <VerdictTag verdict={verdict} /> : <Tag label="Not offered" tone="danger" />}
                  </Row>
                  {verdict && verdict.status !== 'no-time' && (
                    <Text variant="small" tone="muted">
                      {reasonFor(verdict, member.profile, today)}
                    </Text>
                  )}
                  {refusal?.event === event && refusal.reason && (
                    <Text variant="small" tone="danger" role="alert">
                      {refusal.reason}
                    </Text>
                  )}
                </Column>
              </Touchable>
            );
          })}
        </Gradually>
      </Card>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.md, padding: space.md },
  ruled: ruleAbove(colors),
}));
