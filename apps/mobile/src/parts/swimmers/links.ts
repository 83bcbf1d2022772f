import { isTyped, type AccountSwim } from '@swimtrack/api/account-swims';
import type { Race } from '@swimtrack/core/event';
import type { Href } from 'expo-router';

const under = (swimmerId: string, screen: string, params: Record<string, string | undefined> = {}): Href => ({
  pathname: `/swimmers/[swimmerId]${screen}`,
  params: { swimmerId, ...params },
});

export const profileLink = (swimmerId: string, tab?: 'bests' | 'meets' | 'rankings' | 'imx') =>
  under(swimmerId, '', tab && { tab });

export const meetLink = (swimmerId: string, meetId: string) => under(swimmerId, '/meet', { meetId });

export const progressionLink = (swimmerId: string, { event, course }: Race) =>
  under(swimmerId, '/progression', { event, course });

/** Typing or pasting times, optionally starting on one event. */
export const addTimesLink = (swimmerId: string, race?: Race) =>
  under(swimmerId, '/times', race && { event: race.event, course: race.course });

export const pasteTimesLink = (swimmerId: string) => under(swimmerId, '/times', { way: 'paste' });

export const editTimeLink = (swimmerId: string, timeId: string) => under(swimmerId, '/times', { timeId });

/** The birthday, and all else that an account can change about a saved swimmer. */
export const editSwimmerLink = (swimmerId: string) => under(swimmerId, '/edit');

export const linkSwimmerLink = (swimmerId: string) => under(swimmerId, '/link');

export const newSwimmerLink = (name?: string): Href => ({
  pathname: '/swimmers/new',
  params: name ? { name } : {},
});

/** A typed time opens its form, and any other swim its meet. */
export const swimLink = (swim: AccountSwim) =>
  isTyped(swim) ? editTimeLink(swim.swimmerId, swim.id) : meetLink(swim.swimmerId, swim.meetId);
