import { headingKey, type Table } from '../sheet/table.ts';

const NAME_OWNERS = ['', 'swimmer ', 'athlete ', 'memb ', 'member '];
const ofSwimmer = (...headings: string[]) =>
  NAME_OWNERS.flatMap((owner) => headings.map((heading) => owner + heading));

/** docs/formats.md lists these. */
export const COLUMNS = {
  givenName: ofSwimmer('first name', 'given name', 'first', 'forename'),
  familyName: ofSwimmer('last name', 'family name', 'surname', 'last'),
  name: [...ofSwimmer('full name', 'name'), 'swimmer', 'athlete', 'last name first name', 'last first'],
  middleInitial: ofSwimmer('middle initial', 'middle name', 'middle', 'mi'),
  preferredName: ['preferred name', 'nickname'],
  sex: ofSwimmer('sex', 'gender', 'm/f', 'f/m', 'competition category'),
  birthDate: ['birth date', 'date of birth', 'dob', 'birthday', 'born'],
  birthYear: ['birth year', 'year of birth', 'yob'],
  age: [...ofSwimmer('age'), 'age at meet', 'age at swim', 'event age', 'event age current', 'age/yr'],
  ageGroup: ['age group', 'category'],
  memberId: [
    'member id',
    'usa swimming id',
    'usas id',
    'usa id',
    'uss id',
    'swims id',
    'id number',
    'registration id',
    'id card',
    'license',
  ],
  localId: ofSwimmer('id'),
  team: ['team', 'club', 'team name', 'club name', 'school', 'team code', 'club code', 'lsc-team'],
  group: ['training group', 'roster group', 'practice group', 'group', 'squad', 'roster'],
  lsc: ['lsc', 'lsc id', 'lsc code'],
  event: ['event name', 'event desc', 'event description', 'event', 'race'],
  distance: ['distance', 'event distance', 'dist'],
  stroke: ['stroke', 'event stroke', 'style'],
  course: ['course', 'event course', 'pool course', 'course type', 'pool length', 'pool'],
  time: ['time', 'swim time', 'swim time formatted', 'result time', 'official time', 'result'],
  bestTime: ['best time', 'personal best', 'best', 'pb'],
  prelimTime: ['prelim time', 'prelims time', 'prelim', 'prelims'],
  finalTime: ['final time', 'finals time', 'final', 'finals'],
  date: [
    'swim date',
    'date',
    'date swum',
    'date of swim',
    'event date',
    'meet date',
    'date achieved',
    'date of sport',
  ],
  meet: ['meet', 'meet name', 'swim meet', 'competition', 'gala'],
  round: ['round', 'p/f', 'p/f/t', 'p/f/s', 'swim type', 'type'],
  place: ['place', 'pl', 'position', 'pos', 'finals pos'],
  status: ['status'],
  dq: ['dq', 'disqualified'],
  leadOff: ['lead off', 'relay lead off'],
  relay: ['relay', 'relay split', 'is relay'],
  notes: ['notes', 'note', 'comments', 'comment', 'remarks'],
};

export type Field = keyof typeof COLUMNS;
export type TimesTable = Table<Field>;

export const NAME_FIELDS: Field[] = ['name', 'givenName', 'familyName'];

/** What belongs to one swimmer, and ends with them. */
export const SWIMMER_FIELDS: Field[] = [
  ...NAME_FIELDS,
  'middleInitial',
  'preferredName',
  'sex',
  'birthDate',
  'birthYear',
  'age',
  'memberId',
  'localId',
];

/** What a row can say for a group of rows below it. */
export const GROUP_FIELDS: Field[] = [
  ...SWIMMER_FIELDS,
  'ageGroup',
  'group',
  'team',
  'lsc',
  'meet',
  'date',
  'course',
  'event',
  'distance',
  'stroke',
  'round',
];

const FIELD_OF_KEY = new Map(
  Object.entries(COLUMNS).flatMap(([field, headings]) =>
    headings.map((heading) => [headingKey(heading), field as Field]),
  ),
);

export const fieldOfHeading = (heading: string): Field | undefined => FIELD_OF_KEY.get(headingKey(heading));

export const namesSwimmers = (table: TimesTable): boolean =>
  table.has('name') || table.has('familyName') || table.has('givenName');
