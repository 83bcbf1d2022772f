import { bandName } from '@swimtrack/core/age-group';
import { eventName } from '@swimtrack/core/event';
import { formatDollars } from '@swimtrack/core/meet-entries/fees';
import { LIMIT_NOUNS } from '@swimtrack/core/meet-entries/limits';
import { standingLine, type Offer } from '@swimtrack/core/meet-entries/offers';
import { dayName, isAway, meetDays } from '@swimtrack/core/meet-entries/schedule';
import { countOf } from '@swimtrack/core/numbers';
import { reasonFor } from '@swimtrack/core/season-planning/reason';
import { Fragment, useState } from 'react';
import { chooseEvent, toggleAway } from '@/resources/meet-setups';
import { useToday } from '@/sync/today';
import { VerdictTag } from '@/parts/cuts/verdict-tag';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Gradually } from '@/ui/gradually';
import { Labelled } from '@/ui/labelled';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ruleAbove, space, themedStyles } from '@/ui/theme';
import { TickBox } from '@/ui/tick-box';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import { entryTime } from './cells';
import { NONE, type Entered, type Terms } from './data';
import { FamilyPagesButton } from './export/family-pages-button';
import type { Member } from './members';
import { ownEntries } from './tally';
import { toggleEntry } from './toggle-entry';

function AwayChips({ member, terms }: { member: Member; terms: Terms }) {
  const away = terms.awayOf(member.id);
  const days = meetDays(terms.rules.eventFile);
  return (
    <Labelled label="Away">
      <Row wrap>
        {[null, ...days.filter((day) => days.length > 1 || away.includes(day))].map((day) => {
          const label = day ? dayName(member.meet.firstDay, day) : 'Whole meet';
          return (
            <Chip
              key={label}
              label={label}
              spokenLabel={`Away: ${label}`}
              selected={away.includes(day)}
              onPress={() => toggleAway(terms.planId, member.id, day)}
            />
          );
        })}
      </Row>
    </Labelled>
  );
}

/** Moves a swimmer to another of the host's events of the same stroke and distance. */
function OtherEvents({
  member,
  terms,
  offer: { host, others = [] },
}: {
  member: Member;
  terms: Terms;
  offer: Offer;
}) {
  const numbers = [host, ...others].flatMap((each) => each?.number ?? []);
  return others.map((other) => (
    <Button
      key={other.number}
      kind="quiet"
      label={joinFacts(
        `Swim it as event ${other.number}`,
        bandName(other),
        other.day ? dayName(member.meet.firstDay, other.day) : null,
      )}
      onPress={() => chooseEvent(terms.planId, member.id, other.number, numbers)}
    />
  ));
}

function Standing({ offer, isGone }: { offer: Offer | undefined; isGone: boolean }) {
  if (!offer) return <Tag label="Not offered" tone="danger" />;
  if (isGone) return <Tag label="Away" tone="warning" />;
  if (offer.verdict) return <VerdictTag verdict={offer.verdict} />;
  return <Tag label={standingLine(offer)} tone={offer.isTooFast ? 'danger' : 'muted'} />;
}

interface MemberSheetProps {
  member: Member;
  entered: Entered;
  onClose: () => void;
}

/** One swimmer's days away, and their events, each with its reason. */
export function MemberSheet({ member, entered, onClose }: MemberSheetProps) {
  const styles = useStyles();
  const today = useToday();
  const [refusal, setRefusal] = useState<{ event: string; reason: string | null }>();
  const { terms } = entered;
  const own = entered.events.get(member.id) ?? NONE;
  const events = [...new Set([...member.offers.keys(), ...own])];
  const { excess, relays, feeCents } = ownEntries(entered, member);
  const summary = joinFacts(
    `${own.length} of ${terms.rules.limits.individual} entered`,
    relays.length > 0 && countOf(relays.length, 'relay'),
    feeCents !== null && formatDollars(feeCents),
  );
  return (
    <Sheet title={member.profile.swimmer.name} onClose={onClose}>
      <Text tone="muted">
        {events.length > 0
          ? summary
          : member.age
            ? 'This meet has no events for their age.'
            : 'Add their birthday to see which events they can swim.'}
      </Text>
      {excess && (
        <Notice>{`In ${countOf(excess.count, LIMIT_NOUNS[excess.kind])}${excess.where}, and the limit is ${excess.limit}.`}</Notice>
      )}
      <AwayChips member={member} terms={terms} />
      <Card flush>
        <Gradually first={3}>
          {events.map((event, index) => {
            const offer = member.offers.get(event);
            const { verdict, host } = offer ?? {};
            const isEntered = own.includes(event);
            const facts = joinFacts(
              host && `Event ${host.number}`,
              host && offer?.others && bandName(host),
              host?.day ? dayName(member.meet.firstDay, host.day) : null,
              host?.session && `session ${host.session}`,
              offer && !verdict && entryTime(member.meet, offer),
            );
            return (
              <Fragment key={event}>
                <Touchable
                  role="checkbox"
                  aria-checked={isEntered}
                  onPress={async () => setRefusal({ event, reason: await toggleEntry(terms, member, event) })}
                  style={[styles.row, index > 0 && styles.ruled]}
                >
                  <TickBox isTicked={isEntered} />
                  <Column gap="xs" grow>
                    <Row wrap spread>
                      <Text bold>{eventName(event)}</Text>
                      <Standing offer={offer} isGone={isAway(terms.awayOf(member.id), host)} />
                    </Row>
                    {facts ? <Text variant="small">{facts}</Text> : null}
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
                {offer && <OtherEvents {...{ member, terms, offer }} />}
              </Fragment>
            );
          })}
        </Gradually>
      </Card>
      <FamilyPagesButton label="Page for the family" members={[member]} entered={entered} />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.md, padding: space.md },
  ruled: ruleAbove(colors),
}));
