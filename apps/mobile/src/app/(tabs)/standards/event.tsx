export { EventStandardScreen as default } from '@/features/standards/event-standard-screen';
