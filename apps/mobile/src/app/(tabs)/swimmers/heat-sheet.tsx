export { SheetScreen as default } from '@/features/meet-day/sheet/sheet-screen';
