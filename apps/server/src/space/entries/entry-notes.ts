import { isTyped } from '@swimtrack/api/account-swims';
import { lacksCut } from '@swimtrack/core/meet-entries/offers';
import { relayEntryOf } from '@swimtrack/core/season-planning/entries';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { doubtsOfCuts, type Doubt } from '@swimtrack/core/season-planning/verdict';
import { entriesOf, relayName, type Entry, type EntryList, type ListedSwimmer } from './entry-list.ts';

const NAMES_SHOWN = 5;

/** A note that names the swimmers it is about, or no note when there are none. */
export function noteAbout(swimmers: readonly ListedSwimmer[], words: string): string[] {
  const names = swimmers.slice(0, NAMES_SHOWN).map(({ swimmer }) => swimmer.name);
  const more = swimmers.length > NAMES_SHOWN ? ` and ${swimmers.length - NAMES_SHOWN} more` : '';
  return names.length > 0 ? [`${words}: ${names.join(', ')}${more}.`] : [];
}

const hasDoubt = ({ offer }: Entry, doubt: Doubt) => offer?.verdict?.doubts.includes(doubt);

const WORTH_A_NOTE: Record<string, (entry: Entry) => unknown> = {
  'Entered without a qualifying time': ({ offer, isBonus }) => offer && lacksCut(offer) && !isBonus,
  'Entered in a bonus swim': ({ isBonus }) => isBonus,
  'Entered on an unofficial time': ({ offer }) => offer?.swim && isTyped(offer.swim),
  'Entered on a time from a file that you opened': ({ offer }) => offer?.swim?.file,
  'Entered on a time adjusted for altitude': (entry) => hasDoubt(entry, 'altitude'),
  'Entered on a time that may be outside the qualifying window': (entry) => hasDoubt(entry, 'window-unknown'),
  'Entered without a certain age': (entry) => hasDoubt(entry, 'age-unknown') || !entry.offer?.isAgeSure,
};

/** What to check before sending a file on. `barred` says what the file does with an illegal entry. */
export function entryNotes(list: EntryList, barred: string): string[] {
  const { meet, rules, swimmers, relays } = list;
  const entries = new Map(swimmers.map((swimmer) => [swimmer, entriesOf(list, swimmer)]));
  const cutDoubts = doubtLine({ doubts: doubtsOfCuts(meet) });
  return [
    ...[...entries.values()].flat().flatMap(({ problem }) => (problem ? `${barred}: ${problem}` : [])),
    ...relays.flatMap((relay) => {
      const { problems } = relayEntryOf(meet, relay, relay.legs, rules.eventFile);
      return problems.length > 0
        ? `${barred}: ${relayName(relay)} ${relay.letter}, as ${problems.join(' and ')}.`
        : [];
    }),
    ...Object.entries(WORTH_A_NOTE).flatMap(([words, test]) =>
      noteAbout(
        swimmers.filter((swimmer) => entries.get(swimmer)?.some((entry) => !entry.problem && test(entry))),
        words,
      ),
    ),
    ...(cutDoubts ? [`Check the meet's announcement, as these are ${cutDoubts}.`] : []),
  ];
}
