export { SquadScreen as default } from '@/features/squad/squad-screen';
