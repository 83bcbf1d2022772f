import type { Href } from 'expo-router';

export const MEET_DAYS_LINK: Href = '/swimmers/meet-days';

export const meetDayLink = (meetDayId: string): Href => ({
  pathname: '/swimmers/meet-day',
  params: { meetDayId },
});

export const resultLink = ({ id, meetDayId }: { id: string; meetDayId: string }): Href => ({
  pathname: '/swimmers/meet-result',
  params: { meetDayId, swimId: id },
});
