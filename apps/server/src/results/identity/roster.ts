import type { Entrant, MeetResults } from '@swimtrack/formats/batch';
import { idMaker } from '../../db/shared-data/ids.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { compareSwimmers, contradict, haveOtherNewIds, VERDICT, type Verdict } from './compare.ts';
import { entrantIds, entrantOfFile, isFromFile, type EntrantRow, type Newcomer } from './entrant.ts';
import { areKnownApart, joinByImport } from './join.ts';
import { hideLookalikes } from './hidden.ts';
import { givenLikeness } from './names.ts';
import { likeness, partEntrants } from './part.ts';
import { Pool } from './pool.ts';
import { holdersOfTimes, swimmersWithSameSwim } from './same-swim.ts';
import { teamText } from './team-names.ts';
import { matchTeams } from './teams.ts';

interface Candidate {
  swimmerId: string;
  verdict: Verdict;
}

const idsOf = (candidates: Candidate[]) => candidates.map(({ swimmerId }) => swimmerId);
const isMatch = ({ verdict }: Candidate) => verdict >= VERDICT.likely;

/** Someone known only from a relay is often a second entry of a swimmer in the same file. */
const racesAlone = ({ swims }: Entrant) => swims.some(({ leadOff }) => !leadOff);

/** A results file lists a swimmer once, unless it gives the very same name and id under two teams. */
const isListedTwice = (a: EntrantRow, b: EntrantRow) =>
  a.idKey !== null && a.idKey === b.idKey && a.name === b.name;

/** Decides which swimmer each entrant is. It remembers what it has read, so it serves one file or one change. */
export class Roster {
  /** Meets whose swims have to be worked out anew, as when two swimmers there turned out to be one. */
  readonly meetsToRebuild = new Set<string>();
  readonly #writer: Writer;
  readonly #pool = new Pool();
  readonly #newId = idMaker();
  /** The swimmer of each `personInFile` so far. */
  readonly #peopleInFile = new Map<string, string>();
  #holdersOfTimes = new Map<Newcomer, string[]>();

  constructor(writer: Writer) {
    this.#writer = writer;
  }

  /** For each meet, the row of each entrant. One who has no swim is nobody we need to know, and has none. */
  async identify(meets: MeetResults[]): Promise<(EntrantRow | undefined)[][]> {
    const ids = meets.map((meet) =>
      entrantIds(meet).map((id, index) => (meet.entrants[index]?.swims.length ? id : '')),
    );
    await this.#pool.loadIds(this.#writer, ids.flat().filter(Boolean));

    const unknown = meets.flatMap((meet, position) => {
      const field = new Set<EntrantRow>();
      return meet.entrants.flatMap((entrant, index) => {
        const id = ids[position]?.[index];
        const known = id && this.#pool.get(id);
        if (known && racesAlone(entrant)) field.add(known);
        if (known && entrant.personInFile) this.#peopleInFile.set(entrant.personInFile, known.swimmerId);
        return id && !known ? { id, entrant, meet, field } : [];
      });
    });
    const teamIds = await matchTeams(
      this.#writer,
      unknown.flatMap(({ entrant }) => entrant.team ?? []),
    );
    const newcomers = unknown.map(({ id, entrant, meet, field }) => {
      const team = entrant.team && teamIds.get(teamText(entrant.team));
      const row = { ...entrantOfFile(id, entrant, meet), ...team, firstImportId: this.#writer.importId };
      return { row, entrant, meet, field };
    });
    if (newcomers.length > 0) await this.#admit(newcomers);
    const rows = ids.map((own) => own.map((id) => this.#pool.get(id)));
    for (const [position, meet] of meets.entries())
      if (meet.coverage === 'whole-teams') await this.#partThoseListedApart(meet, rows[position] ?? []);
    return rows;
  }

  /** An entry each in one results file makes two people, even of twins whom earlier files had made one. */
  async #partThoseListedApart(meet: MeetResults, rows: (EntrantRow | undefined)[]) {
    const racing = meet.entrants.flatMap((entrant, index) =>
      racesAlone(entrant) ? (rows[index] ?? []) : [],
    );
    for (const [swimmerId, listed] of Map.groupBy(racing, (row) => row.swimmerId)) {
      const people = listed.filter(
        (row, index) => !listed.slice(0, index).some((other) => isListedTwice(row, other)),
      );
      if (people.length < 2) continue;
      const { moves, meetIds } = await partEntrants(
        this.#writer,
        swimmerId,
        people.map((row) => [row]),
      );
      this.#pool.moveSome(swimmerId, moves);
      for (const id of meetIds) this.meetsToRebuild.add(id);
    }
  }

  async #admit(newcomers: Newcomer[]) {
    this.#holdersOfTimes = await holdersOfTimes(this.#writer, newcomers);
    await this.#pool.loadLike(
      this.#writer,
      newcomers.map(({ row }) => row),
      [...this.#holdersOfTimes.values()].flat(),
    );
    const firstLook = new Map(newcomers.map((newcomer) => [newcomer, this.#candidates(newcomer)]));
    // Times decide a weak match, and between several good ones.
    const inDoubt = [...firstLook].map(([newcomer, candidates]) => ({
      newcomer,
      swimmerIds: idsOf(
        candidates.filter(isMatch).length > 1 ? candidates : candidates.filter((one) => !isMatch(one)),
      ),
    }));
    const sharers = await swimmersWithSameSwim(this.#writer, inDoubt, this.#pool);

    // The surest go first, so that a twin or a namesake cannot take another's place.
    const certainty = (newcomer: Newcomer) => firstLook.get(newcomer)?.[0]?.verdict ?? 0;
    const added = [];
    const lookalikes = new Map<EntrantRow, string[]>();
    for (const newcomer of newcomers.toSorted((a, b) => certainty(b) - certainty(a))) {
      const { row, entrant, field } = newcomer;
      if (this.#pool.get(row.id)) continue;
      const known =
        (await this.#choose(newcomer, sharers.get(newcomer) ?? [])) ??
        this.#sameInFile(newcomer) ??
        this.#mistakenFor(newcomer);
      row.swimmerId = row.homeId = known ?? this.#newId();
      if (!known)
        lookalikes.set(row, idsOf(this.#candidates(newcomer).filter((one) => this.#mayBe(row, one))));
      this.#pool.add(row);
      if (entrant.personInFile) this.#peopleInFile.set(entrant.personInFile, row.swimmerId);
      if (racesAlone(entrant)) field.add(row);
      added.push(row);
    }
    await this.#writer.writeDerived('entrants', ['id'], { added, changed: [], removed: [] });
    await hideLookalikes(this.#writer, lookalikes);
  }

  /** A sheet of one swimmer's history shows that her swims for a club and unattached are one person's. */
  #sameInFile({ row, entrant }: Newcomer): string | undefined {
    const swimmerId = this.#peopleInFile.get(entrant.personInFile ?? '');
    const theirs = swimmerId ? this.#pool.of(swimmerId) : [];
    return theirs.length > 0 && !contradict([row], theirs) ? swimmerId : undefined;
  }

  /** Another current member id rules a swimmer out, and so does another given name, which may be a twin's. */
  #canShareName(row: EntrantRow, swimmerId: string): boolean {
    const theirs = this.#pool.of(swimmerId);
    return !haveOtherNewIds([row], theirs) && theirs.some((other) => givenLikeness(row, other) !== 'other');
  }

  #mayBe(row: EntrantRow, { swimmerId, verdict }: Candidate): boolean {
    return verdict >= VERDICT.unsure && this.#canShareName(row, swimmerId);
  }

  /**
   * A swimmer who is already in this file, and who has an entry that looks more like the newcomer's: Alexandra's old
   * entry, given to her twin Alex. The newcomer goes there first, and takes that entry along when the two are parted.
   */
  #mistakenFor(newcomer: Newcomer): string | undefined {
    const { row, field } = newcomer;
    return this.#pool.swimmersLike(row).find((swimmerId) => {
      if (!this.#isTaken(newcomer, swimmerId)) return false;
      const { listed = [], others = [] } = Object.groupBy(this.#pool.of(swimmerId), (one) =>
        field.has(one) ? 'listed' : 'others',
      );
      return others.some(
        (other) =>
          compareSwimmers([row], [other]) >= VERDICT.likely &&
          likeness(other, [row]) > likeness(other, listed),
      );
    });
  }

  #candidates(newcomer: Newcomer): Candidate[] {
    const { row } = newcomer;
    const swimmerIds = new Set([
      ...this.#pool.swimmersLike(row),
      ...(this.#holdersOfTimes.get(newcomer) ?? []),
    ]);
    return [...swimmerIds]
      .filter((swimmerId) => !this.#isTaken(newcomer, swimmerId))
      .map((swimmerId) => ({ swimmerId, verdict: compareSwimmers([row], this.#pool.of(swimmerId)) }))
      .filter(({ verdict }) => verdict > VERDICT.unrelated)
      .sort((a, b) => b.verdict - a.verdict);
  }

  /** Whether another entry of this file is that swimmer. */
  #isTaken({ row, entrant, meet, field }: Newcomer, swimmerId: string): boolean {
    if (meet.coverage === 'some-rows' || !racesAlone(entrant)) return false;
    return this.#pool.of(swimmerId).some((other) => field.has(other) && !isListedTwice(row, other));
  }

  async #choose(newcomer: Newcomer, sharers: string[]): Promise<string | undefined> {
    const { row } = newcomer;
    const matches = this.#candidates(newcomer).filter(
      (candidate) =>
        isMatch(candidate) ||
        (sharers.includes(candidate.swimmerId) && this.#canShareName(row, candidate.swimmerId)),
    );
    const [best] = matches;
    if (!best || matches.length === 1) return best?.swimmerId;

    if (await this.#canBeOne(matches)) return this.#join(idsOf(matches));
    // The verdict counts most, then a shared time, the very name and the team.
    const fit = ({ swimmerId, verdict }: Candidate) => {
      const has = (column: 'name' | 'teamId') =>
        this.#pool.of(swimmerId).some((other) => other[column] === row[column]);
      return (
        verdict * 8 +
        Number(sharers.includes(swimmerId)) * 4 +
        Number(has('name')) * 2 +
        Number(has('teamId'))
      );
    };
    const [first = best, second = best] = matches.toSorted((a, b) => fit(b) - fit(a));
    // Of equally good matches, an id still names one of them; a name alone does not.
    return fit(first) > fit(second) || first.verdict === VERDICT.sameId ? first.swimmerId : undefined;
  }

  /** An entrant can link swimmers whom nothing linked before, as it would have done had it come first. */
  async #canBeOne(matches: Candidate[]): Promise<boolean> {
    const ids = idsOf(matches);
    const written = ids.map((id) => this.#pool.of(id));
    const fromFeed = written.filter((entrants) => entrants.some(({ id }) => !isFromFile(id)));
    const firm = idsOf(matches.filter(isMatch)).map((id) => this.#pool.of(id));
    const differ = firm.some((a, index) => firm.slice(index + 1).some((b) => contradict(a, b)));
    const haveTwoIds = written.some((a, index) =>
      written.slice(index + 1).some((b) => haveOtherNewIds(a, b)),
    );
    return fromFeed.length < 2 && !differ && !haveTwoIds && !(await areKnownApart(this.#writer, ids));
  }

  async #join(ids: string[]): Promise<string | undefined> {
    const { db, engine } = this.#writer;
    const stored = await db
      .selectFrom('swimmers')
      .select('id')
      .where(engine.isIn('id', ids))
      .orderBy('id')
      .execute();
    const given = ids.find((id) => this.#pool.of(id).some((entrant) => !isFromFile(entrant.id)));
    const keptId = given ?? stored[0]?.id ?? ids[0];
    for (const id of ids) {
      if (!keptId || id === keptId) continue;
      for (const meetId of await joinByImport(this.#writer, id, keptId)) this.meetsToRebuild.add(meetId);
      this.#pool.move(id, keptId);
    }
    return keptId;
  }
}
