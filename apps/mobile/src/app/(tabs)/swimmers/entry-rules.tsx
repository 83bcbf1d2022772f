export { EntryRulesScreen as default } from '@/features/team/squad/setup/entry-rules-screen';
