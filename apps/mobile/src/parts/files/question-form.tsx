import type { FileAnswers, FileQuestion } from '@swimtrack/api/files';
import { slugOf } from '@swimtrack/core/names';
import { readTypedDate } from '@swimtrack/core/written-date';
import { useState } from 'react';
import { DateField } from '../fields/date-field';
import { useSavedSwimmers } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { TextField } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { capitalized, CHOICE_LABELS, fieldLabel, QUESTIONS } from './question-wording';
import { SheetPreview } from './sheet-preview';

interface AnswerProps {
  question: FileQuestion;
  answer: (value: string) => void;
}

function Columns({ question: { fields = [], choices }, answer }: AnswerProps) {
  const [headings, setHeadings] = useState(() =>
    Object.fromEntries(
      fields.map((field) => [
        field,
        choices.find((heading) => slugOf(heading) === slugOf(fieldLabel(field))) ?? '',
      ]),
    ),
  );
  const chosen = Object.entries(headings).filter(([, heading]) => heading);
  return (
    <>
      {fields.map((field) => (
        <Column key={field} gap="sm">
          <Text bold>{fieldLabel(field)}</Text>
          <Row wrap>
            {choices.map((heading) => (
              <Chip
                key={heading}
                label={heading}
                spokenLabel={`${fieldLabel(field)}: ${heading}`}
                selected={headings[field] === heading}
                onPress={() =>
                  setHeadings({ ...headings, [field]: headings[field] === heading ? '' : heading })
                }
              />
            ))}
          </Row>
        </Column>
      ))}
      <Button
        label="Continue"
        disabled={chosen.length === 0}
        onPress={() => answer(new URLSearchParams(chosen).toString())}
      />
    </>
  );
}

const MOST_NAMES_OFFERED = 8;

function Typed({ question: { option }, answer }: AnswerProps) {
  const [text, setText] = useState('');
  const today = useToday();
  const saved = useSavedSwimmers().data ?? [];
  const value = option === 'date' ? readTypedDate(text, today, 'latest') : text.trim();
  const submit = () => value && answer(value);
  const field = {
    value: text,
    onChangeText: setText,
    onSubmitEditing: submit,
    maxLength: option === 'ages' ? 40 : 200,
  };
  return (
    <>
      {option === 'swimmer' && saved.length <= MOST_NAMES_OFFERED && (
        <Row wrap>
          {saved.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => answer(name)} />
          ))}
        </Row>
      )}
      {option === 'date' ? (
        <DateField {...field} label="Date" missingYear="latest" />
      ) : option === 'ages' ? (
        <TextField {...field} label="Ages" hint="Such as 11-12, 10U or Open" />
      ) : (
        <TextField {...field} label="Name" autoCapitalize="words" />
      )}
      <Button label="Continue" disabled={!value} onPress={submit} />
    </>
  );
}

function Answer({ question, answer }: AnswerProps) {
  if (question.option === 'columns') return <Columns question={question} answer={answer} />;
  if (question.option === 'skipImpossible')
    return <Button label="Leave them out" onPress={() => answer('true')} />;
  if (question.choices.length === 0) return <Typed question={question} answer={answer} />;
  return question.choices.map((choice) => (
    <Button
      key={choice}
      kind="secondary"
      label={CHOICE_LABELS[choice] ?? choice}
      onPress={() => answer(choice)}
    />
  ));
}

interface QuestionFormProps {
  /** Why it is asked, in the server's words. */
  message: string;
  question: FileQuestion;
  onAnswer: (answers: FileAnswers) => void;
}

/** Asks what a file does not say. */
export function QuestionForm({ message, question, onAnswer }: QuestionFormProps) {
  return (
    <Column>
      <Column gap="xs">
        <Text variant="figure" role="heading" aria-level={3}>
          {QUESTIONS[question.option] ?? 'What is missing?'}
        </Text>
        <Text variant="small" tone="muted">
          {question.option === 'columns'
            ? 'Tap the heading of each one that the sheet has.'
            : capitalized(message)}
        </Text>
      </Column>
      {question.preview && <SheetPreview preview={question.preview} />}
      <Answer key={message} question={question} answer={(value) => onAnswer({ [question.option]: value })} />
    </Column>
  );
}
