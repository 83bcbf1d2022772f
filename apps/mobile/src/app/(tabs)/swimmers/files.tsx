export { KeptFilesScreen as default } from '@/features/files/kept-files-screen';
