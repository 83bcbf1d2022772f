import { useState } from 'react';
import { Linking } from 'react-native';
import { usePolicyAddress } from '@/resources/privacy';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const FACTS = {
  'What is kept':
    'Your email, any Premium receipt, and what you save: swimmers, birthdays, times, cuts, goals, meets and entries.',
  'Who sees it':
    'You, the people you invite, and whoever runs this server. There are no ads and no trackers.',
  'Files you open': 'The server reads the file and forgets it. Only what you choose to keep is saved.',
  'Your choices': 'Under Account you can download everything, or delete the account with all that it holds.',
};

function PrivacySheet({ onClose }: { onClose: () => void }) {
  const policy = usePolicyAddress();
  return (
    <Sheet title="Privacy" onClose={onClose}>
      {Object.entries(FACTS).map(([title, fact]) => (
        <Section key={title} title={title}>
          <Text>{fact}</Text>
        </Section>
      ))}
      {policy && (
        <Button kind="secondary" label="Read the full policy" onPress={() => Linking.openURL(policy)} />
      )}
    </Sheet>
  );
}

/** Works signed out, offline and on a server whose operator has published no policy. */
export function PrivacyButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button kind="quiet" label="Privacy policy" onPress={() => setIsOpen(true)} />
      {isOpen && <PrivacySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
