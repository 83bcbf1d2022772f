import type { Href } from 'expo-router';

export type SeasonTab = 'meets' | 'closest' | 'birthday';

export const seasonLink = (swimmerId: string, tab: SeasonTab = 'meets'): Href => ({
  pathname: '/swimmers/[swimmerId]/season',
  params: { swimmerId, tab },
});

export const targetMeetLink = (swimmerId: string, planId: string): Href => ({
  pathname: '/swimmers/[swimmerId]/aim',
  params: { swimmerId, planId },
});

/** The form for a meet's dates and rules. With `swimmerId`, saving goes on to that swimmer's events there. */
export const meetDetailsLink = (params: {
  planId: string;
  publicationId: string;
  swimmerId?: string;
}): Href => ({
  pathname: '/swimmers/meet-details',
  params,
});

/** The ways to bring a meet's own cuts. Saving them goes on to this swimmer's events there, or the selected one's. */
export const addCutsLink = (swimmerId?: string): Href => ({
  pathname: '/standards/add',
  params: swimmerId ? { swimmerId } : {},
});
