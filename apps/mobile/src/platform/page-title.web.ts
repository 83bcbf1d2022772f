import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const APP_NAME = document.title;

/** Names the browser's tab, history entry and bookmark after the screen in front. */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${APP_NAME}`;
    }, [title]),
  );
}
