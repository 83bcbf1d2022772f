/** By the option that answers it. */
export const QUESTIONS: Record<string, string> = {
  columns: 'Which column is what?',
  swimmer: 'Whose times are these?',
  course: 'Which course?',
  sex: 'Girls or boys?',
  date: 'When was this swum?',
  dateOrder: 'Which comes first in its dates?',
  meet: 'Which meet is this?',
  team: 'Which team is this?',
  ages: 'Which ages is this for?',
  encoding: 'How was this file saved?',
  skipImpossible: 'Leave out impossible times?',
  standards: 'What are these cuts called?',
  records: 'What are these records called?',
};

export const CHOICE_LABELS: Record<string, string> = {
  F: 'Girls',
  M: 'Boys',
  SCY: 'SCY, 25 yards',
  SCM: 'SCM, 25 meters',
  LCM: 'LCM, 50 meters',
  mdy: 'The month: 3/4 is March 4',
  dmy: 'The day: 3/4 is April 3',
  'windows-1252': 'On Windows',
  macintosh: 'On an older Mac',
  'windows-1250': 'On Windows, in Central Europe',
  'utf-8': 'As Unicode (UTF-8)',
};

/** "firstName" is "First name". */
export const fieldLabel = (field: string): string =>
  capitalized(field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
