export { ToolScreen as default } from '@/features/tools/tool-screen';
