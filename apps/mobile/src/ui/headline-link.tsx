import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Card } from './card';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';

interface HeadlineLinkProps {
  title: string;
  detail: string;
  onPress: () => void;
}

/** A screen's one accent card, where it leads on to another screen. */
export function HeadlineLink({ title, detail, onPress }: HeadlineLinkProps) {
  return (
    <Card tone="accent" onPress={onPress}>
      <Row>
        <Column gap="none" grow>
          <Text variant="heading" tone="onAccent">
            {title}
          </Text>
          <Text tone="onAccent">{detail}</Text>
        </Column>
        <ChevronRight size={20} color={useColors().onAccent} />
      </Row>
    </Card>
  );
}
