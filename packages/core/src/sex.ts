export const SEXES = ['F', 'M'] as const;
export type Sex = (typeof SEXES)[number];

/** X is a mixed relay. */
export const EVENT_SEXES = [...SEXES, 'X'] as const;
export type EventSex = (typeof EVENT_SEXES)[number];

/** Girls and boys in a band that ends by 18, women and men otherwise. */
export function sexName(sex: EventSex, ageMax: number | null): string {
  if (sex === 'X') return 'Mixed';
  if (ageMax !== null && ageMax <= 18) return sex === 'F' ? 'Girls' : 'Boys';
  return sex === 'F' ? 'Women' : 'Men';
}
