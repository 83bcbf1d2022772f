import type { ReactNode } from 'react';
import type { ChoiceProps } from './chip';
import { Column } from './layout';
import { Segmented } from './segmented';
import { Text } from './text';

interface LabelledProps {
  label: string;
  error?: string;
  grow?: boolean;
  children: ReactNode;
}

/** Gives a choice the label and error that a text field has. */
export function Labelled({ label, error, grow, children }: LabelledProps) {
  return (
    <Column gap="xs" grow={grow}>
      <Text variant="small" bold>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

export const ChoiceField = <Value extends string>({
  error,
  grow,
  ...choice
}: ChoiceProps<Value> & Pick<LabelledProps, 'error' | 'grow'>) => (
  <Labelled label={choice.label} error={error} grow={grow}>
    <Segmented {...choice} />
  </Labelled>
);
