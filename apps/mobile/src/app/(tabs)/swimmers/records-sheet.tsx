export { RecordsSheetScreen as default } from '@/features/team/record-board/records-sheet-screen';
