import { router } from 'expo-router';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

/** Nothing links here. The benchmark sets each tap against a navigation between two of these. */
export const BlankScreen = () => (
  <Touchable onPress={() => router.push('/tools/blank')}>
    <Text>Blank</Text>
  </Touchable>
);
