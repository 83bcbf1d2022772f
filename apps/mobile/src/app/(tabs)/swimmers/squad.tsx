export { SquadScreen as default } from '@/features/team/squad/squad-screen';
