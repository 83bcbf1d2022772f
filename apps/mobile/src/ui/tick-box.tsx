import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useColors } from './theme';

/** The picture of a checkbox. Whatever holds it takes the role and the press. */
export function TickBox({ isTicked }: { isTicked: boolean }) {
  const { accent, muted } = useColors();
  return isTicked ? <SquareCheck size={24} color={accent} /> : <Square size={24} color={muted} />;
}
