import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Globe from 'lucide-react-native/icons/globe';
import Sigma from 'lucide-react-native/icons/sigma';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';

export const TOOLS = [
  { id: 'converter', title: 'Converter', about: 'A time in another course', icon: ArrowLeftRight },
  { id: 'power-points', title: 'Power Points', about: 'How good a swim is for its age', icon: Zap },
  { id: 'fina-points', title: 'FINA points', about: 'The World Aquatics scale, for meters', icon: Globe },
  { id: 'imx', title: 'IMX calculator', about: 'The all-round score, IMX or IMR', icon: Sigma },
  { id: 'relays', title: 'Relay builder', about: 'The fastest A, B and C relays', icon: Users },
] as const;

export type ToolId = (typeof TOOLS)[number]['id'];
