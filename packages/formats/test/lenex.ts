const STROKES = {
  FR: 'FREE',
  BK: 'BACK',
  BR: 'BREAST',
  FL: 'FLY',
  IM: 'MEDLEY',
  'FR-R': 'FREE',
  'MED-R': 'MEDLEY',
};
const STATUSES = { dq: 'DSQ', 'no-show': 'DNS' };

function tag(name, attributes, ...children) {
  const written = Object.entries(attributes).filter(([, value]) => value != null);
  const escape = (value) => String(value).replace(/[&<"]/g, (char) => `&#${char.charCodeAt(0)};`);
  return `<${name}${written.map(([key, value]) => ` ${key}="${escape(value)}"`).join('')}>${children.join('')}</${name}>\n`;
}

const list = (name, items) => tag(name, {}, ...items);
const swimtime = (timeCs) => new Date(timeCs * 10).toISOString().slice(11, 22);

/** A meet from sample-meet.ts as XML, with an event and a session of its own for each race. */
export function lenexText(meet) {
  const sessions = [];

  function result(race, ...more) {
    const id = sessions.length + 1;
    const legs = race.legs ? 4 : 1;
    const [distance, stroke] = race.event.split(' ');
    const event = tag(
      'EVENT',
      { eventid: id, gender: race.sex, round: race.round === 'prelim' ? 'PRE' : 'FIN' },
      tag('SWIMSTYLE', { distance: distance / legs, relaycount: legs, stroke: STROKES[stroke] ?? 'UNKNOWN' }),
      list('AGEGROUPS', [
        tag('AGEGROUP', {}, list('RANKINGS', [tag('RANKING', { resultid: id, place: race.place ?? -1 })])),
      ]),
    );
    sessions.push(
      tag('SESSION', { date: race.date ?? meet.startDate, course: race.course }, list('EVENTS', [event])),
    );
    const splits = race.splits
      .slice(0, -1)
      .map((timeCs, index) => tag('SPLIT', { distance: (index + 1) * 50, swimtime: swimtime(timeCs) }));
    const attributes = {
      resultid: id,
      eventid: id,
      swimtime: swimtime(race.timeCs),
      status: STATUSES[race.status],
    };
    return tag('RESULT', attributes, list('SPLITS', splits), ...more);
  }

  const clubs = meet.teams.map((team) => {
    const athletes = team.swimmers.map((swimmer, index) =>
      tag(
        'ATHLETE',
        {
          athleteid: team.code + index,
          firstname: swimmer.givenName,
          lastname: swimmer.familyName,
          gender: swimmer.sex,
          birthdate: swimmer.birthDate,
          license: swimmer.memberId,
        },
        list(
          'RESULTS',
          swimmer.swims.map((swim) => result(swim)),
        ),
      ),
    );
    const relays = team.relays.map((relay) => {
      const positions = relay.legs.map((index, leg) =>
        tag('RELAYPOSITION', { number: leg + 1, athleteid: team.code + index }),
      );
      return tag('RELAY', {}, list('RESULTS', [result(relay, list('RELAYPOSITIONS', positions))]));
    });
    return tag(
      'CLUB',
      { code: team.code, name: team.name, nation: 'USA', region: team.lsc },
      list('ATHLETES', athletes),
      list('RELAYS', relays),
    );
  });
  const body = tag(
    'MEET',
    { name: meet.name, course: meet.course },
    list('SESSIONS', sessions),
    list('CLUBS', clubs),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n${tag('LENEX', { version: '3.0', created: meet.writtenAt }, list('MEETS', [body]))}`;
}

export const lenexFile = (meet) => Buffer.from(lenexText(meet));
