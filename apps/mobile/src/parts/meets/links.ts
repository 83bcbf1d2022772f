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

/** Whom new cuts are for, as route parameters: a swimmer, or the squad. With neither, the selected swimmer. */
export type CutsOrigin = { swimmerId?: string; for?: 'squad' };

/** The ways to bring a meet's own cuts. Saving them goes on to the swimmer's events there, or to the squad's grid. */
export const addCutsLink = (params: CutsOrigin = {}): Href => ({ pathname: '/standards/add', params });
