import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { openText } from '@/resources/opening';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { CutsFrame } from './cuts-frame';
import { useOrigin } from './use-origin';

const MOST_CHARACTERS = 500_000;
const EXAMPLE = 'Girls 11-12 SCY\n50 Free   29.19\n100 Free  1:03.79';

export function PasteCutsScreen() {
  const params = useOrigin();
  const [name, setName] = useState('');
  const [text, setText] = useState('');
  const [wasTried, setTried] = useState(false);
  const nameProblem = name.trim() ? undefined : 'Type the name of the meet';
  const textProblem = !text.trim()
    ? 'Paste the table here'
    : text.length > MOST_CHARACTERS
      ? 'That is too long to paste. Open it as a file'
      : undefined;

  function read() {
    setTried(true);
    if (nameProblem ?? textProblem) return;
    openText(text, { answers: { standards: name.trim() }, params });
  }

  return (
    <CutsFrame title="Paste a table">
      <TextField
        label="Meet’s name"
        autoCapitalize="words"
        maxLength={200}
        value={name}
        error={wasTried ? nameProblem : undefined}
        onChangeText={setName}
      />
      <TextField
        label="Table of cuts"
        hint="Copy it from a web page, email or spreadsheet, with its headings"
        placeholder={EXAMPLE}
        multiline
        style={styles.table}
        value={text}
        error={wasTried ? textProblem : undefined}
        onChangeText={setText}
      />
      <Button label="Read the table" onPress={read} />
    </CutsFrame>
  );
}

const styles = StyleSheet.create({ table: { height: 220, textAlignVertical: 'top' } });
