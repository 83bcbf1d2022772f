export { NewTimeGoalScreen as default } from '@/features/goals/time/new-time-goal-screen';
