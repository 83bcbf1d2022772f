export { RecordListScreen as default } from '@/features/records/record-list-screen';
