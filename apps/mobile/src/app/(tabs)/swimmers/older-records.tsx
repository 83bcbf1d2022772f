export { OlderRecordsScreen as default } from '@/features/team/record-board/older-records-screen';
