import { eventName } from '@swimtrack/core/event';
import { sexName, type EventSex } from '@swimtrack/core/sex';
import type { Choice } from '@/ui/chip';

export const sexChoices = (sexes: readonly EventSex[], ageMax: number | null = null): Choice<EventSex>[] =>
  sexes.map((value) => ({ value, label: sexName(value, ageMax) }));

export const eventChoices = (events: readonly string[]): Choice<string>[] =>
  events.map((value) => ({ value, label: eventName(value) }));
