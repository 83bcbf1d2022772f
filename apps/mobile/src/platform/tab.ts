import type { LucideIcon } from 'lucide-react-native';

export interface Tab {
  /** Its folder of routes. */
  name: string;
  title: string;
  Icon: LucideIcon;
}
