export { RecordBoardScreen as default } from '@/features/team/record-board/record-board-screen';
