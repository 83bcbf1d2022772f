export { initialOf, parseFamilyFirst, parseName, type Name } from '@swimtrack/core/written-name';
