import { atom, getDefaultStore, useAtom } from 'jotai';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead, such as "Delete". */
  action: string;
}

const questionAtom = atom<(Question & { answer: (yes: boolean) => void }) | null>(null);

/** Asks before something that cannot be undone. Call it from a screen: iOS shows one sheet at a time. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((answer) => getDefaultStore().set(questionAtom, { ...question, answer }));

export function ConfirmSheet() {
  const [question, setQuestion] = useAtom(questionAtom);
  if (!question) return null;
  const close = (yes: boolean) => {
    setQuestion(null);
    question.answer(yes);
  };
  return (
    <Sheet title={question.title} onClose={() => close(false)}>
      <Text>{question.message}</Text>
      <Button kind="danger" label={question.action} onPress={() => close(true)} />
      <Button kind="quiet" label="Cancel" onPress={() => close(false)} />
    </Sheet>
  );
}
