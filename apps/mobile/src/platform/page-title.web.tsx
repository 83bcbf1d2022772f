import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

const APP_NAME = document.title;

/** Names the browser's tab, history entry and bookmark after the screen in front. */
export function PageTitle({ title }: { title: string }) {
  const isInFront = useIsFocused();
  useEffect(() => {
    if (isInFront) document.title = `${title} · ${APP_NAME}`;
  }, [isInFront, title]);
  return null;
}
