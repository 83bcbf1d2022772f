import { ReadError } from '../read-error.ts';
import type { JsonText } from './split-objects.ts';

// The slower parser that knows places is loaded only once there is a fault to place.
const loadLocator = () => import('jsonc-parser');

/** JSON.parse's own message is not passed on: it quotes the text, which can hold a birth date. */
export async function parseJson({ text, line }: JsonText): Promise<unknown> {
  try {
    return JSON.parse(text);
  } catch {
    const { visit, printParseErrorCode } = await loadLocator();
    visit(
      text,
      {
        onError(code, offset, length, lineIndex, columnIndex) {
          const fault = printParseErrorCode(code)
            .replace(/\B[A-Z]/g, ' $&')
            .toLowerCase();
          const isCutShort = offset + length >= text.length && !/[}\n]$/.test(text);
          throw new ReadError(
            `not valid JSON (${isCutShort ? 'the file is cut short' : fault})`,
            `line ${line + lineIndex}, column ${columnIndex + 1}`,
          );
        },
      },
      { disallowComments: true },
    );
    throw new ReadError('not valid JSON', `line ${line}`);
  }
}

/** Such as "line 12, swims[3].timeCs". The line is that of the row which the path leads into. */
export async function placeOfPath({ text, line }: JsonText, path: PropertyKey[]): Promise<string> {
  const { visit } = await loadLocator();
  let rowLine = 0;
  if (text.includes('\n')) {
    visit(text, {
      onObjectBegin(_offset, _length, lineIndex, _column, pathHere) {
        const [key, index, deeper] = pathHere();
        if (key === path[0] && index === path[1] && deeper === undefined) rowLine = lineIndex;
      },
    });
  }
  const steps = path.map((step) => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`));
  return `line ${line + rowLine}, ${steps.join('').slice(1)}`;
}
