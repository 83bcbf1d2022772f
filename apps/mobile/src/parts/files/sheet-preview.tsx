import type { FileQuestion } from '@swimtrack/api/files';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** The top rows of a sheet, to answer a question by. */
export function SheetPreview({
  preview: { sheet, headings, rows },
}: {
  preview: NonNullable<FileQuestion['preview']>;
}) {
  const width = Math.max(headings.length, ...rows.map((row) => row.length));
  return (
    <Card>
      <Text variant="small" tone="muted">
        {sheet ? `The top of “${sheet}”` : 'The top of the file'}
      </Text>
      <ScrollView horizontal tabIndex={0}>
        <Row gap="lg">
          {Array.from({ length: width }, (_, column) => (
            <Column key={column} gap="xs" style={styles.column}>
              {[headings, ...rows].map((row, at) => (
                <Text key={at} variant="small" bold={at === 0} numberOfLines={1}>
                  {row[column] || '–'}
                </Text>
              ))}
            </Column>
          ))}
        </Row>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: 180 } });
