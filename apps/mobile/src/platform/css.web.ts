import { remember } from '@swimtrack/core/standards/remember';
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

type Css = [classes: string, inline: CSSProperties | null];

/** On the web, `StyleSheet` is also the function that turns styles into classes. */
const compile = StyleSheet as unknown as (styles: unknown) => Css;

/** A sequence of style objects, and the way to each longer one. */
interface Sequence {
  and: (style: object) => Sequence;
  css?: Css;
}

const newSequence = (): Sequence => ({ and: remember(newSequence) });
const EMPTY = newSequence();

function follow(sequence: Sequence, style: unknown): Sequence {
  if (Array.isArray(style)) return style.reduce<Sequence>(follow, sequence);
  return style ? sequence.and(style) : sequence;
}

/** An element's `className` and `style`, worked out once for each combination of styles. */
export function cssOf(ownClasses: string, style: unknown) {
  const [classes, inline] = (follow(EMPTY, style).css ??= compile([style]));
  return { className: `${ownClasses} ${classes}`, style: inline ?? undefined };
}
