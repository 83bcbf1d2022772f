export { RosterSheetScreen as default } from '@/features/team/roster/roster-sheet-screen';
