export { ImxPlanScreen as default } from '@/features/goals/imx/imx-plan-screen';
