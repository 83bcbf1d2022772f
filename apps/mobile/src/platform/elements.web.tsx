// React Native for Web's View, Text and Pressable each prepare for gestures, measuring and right-to-left
// text, which doubles the cost of drawing a screen. These are bare elements, styled by index.html.
import { createElement, type MouseEvent } from 'react';
import { cssOf } from './css.web';
import type { BoxProps, TapAreaProps, WordsProps } from './element-props';

type AnyProps = Record<string, unknown>;

/** The ARIA attributes and the role are the DOM's already. */
function domProps(kind: string, style: unknown, props: BoxProps | WordsProps): AnyProps {
  const dom: AnyProps = { ...cssOf(kind, style), children: props.children, role: props.role };
  if (props.testID) dom['data-testid'] = props.testID;
  for (const name in props) if (name.startsWith('aria-')) dom[name] = (props as AnyProps)[name];
  return dom;
}

export const Box = (props: BoxProps) => <div {...domProps('box', props.style, props)} />;

export function TapArea(props: TapAreaProps) {
  const { role, style, onPress, disabled } = props;
  function press(event: MouseEvent) {
    // A sheet is outside its opener in the page, but inside it for React's events.
    event.stopPropagation();
    onPress();
  }
  const dom = { ...domProps('box tap', style, props), onClick: press };
  return role ? <button type="button" disabled={disabled} {...dom} /> : <div {...dom} />;
}

export function Words(props: WordsProps) {
  const { role, style, numberOfLines: lines, 'aria-level': level = 1 } = props;
  const dom =
    lines && lines > 1
      ? domProps('words lines', [style, { WebkitLineClamp: lines }], props)
      : domProps(lines ? 'words line' : 'words', style, props);
  return createElement(role === 'heading' ? `h${level}` : 'span', dom);
}
