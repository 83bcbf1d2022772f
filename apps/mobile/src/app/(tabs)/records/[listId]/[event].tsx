export { RecordScreen as default } from '@/features/records/record-screen';
