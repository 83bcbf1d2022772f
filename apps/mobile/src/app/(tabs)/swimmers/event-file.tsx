export { EventFileScreen as default } from '@/features/team/squad/setup/event-file-screen';
