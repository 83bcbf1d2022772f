import { feed } from '@swimtrack/api/feed/feed';
import { ageOn } from '@swimtrack/core/age';
import { addDays } from '@swimtrack/core/calendar';
import { LSCS } from '@swimtrack/core/lsc';
import { seasonOf } from '@swimtrack/core/season';
import { bestSwim } from '@swimtrack/core/swim';
import { expect, test } from 'vitest';
import { CAST, DEMO_TEAM } from './cast.ts';
import { generateFeed } from './generate.ts';
import { everyLsc, SIZES } from './sizes.ts';

function generated(population, options) {
  const objects = [...generateFeed(population, options)];
  const all = (name) => objects.flatMap((object) => object[name] ?? []);
  return { objects, teams: all('teams'), swimmers: all('swimmers'), swims: all('swims') };
}

const TODAY = '2027-01-06';
const club = generated(SIZES.club, { until: TODAY });

test('a seed always gives the same valid feed, and another seed a different one', () => {
  for (const object of club.objects) feed.parse(object);
  expect(JSON.stringify(generated(SIZES.club, { until: TODAY }).objects)).toBe(JSON.stringify(club.objects));
  expect(generated(SIZES.club, { until: TODAY, seed: 2 }).swimmers[0]).not.toEqual(club.swimmers[0]);
});

test('three seasons end by the given day, with at least 120 swimmers still racing', () => {
  expect([...new Set(club.swims.map(({ date }) => seasonOf(date)))]).toEqual([
    '2024-2025',
    '2025-2026',
    '2026-2027',
  ]);
  expect(club.swims.filter(({ date }) => date > TODAY)).toEqual([]);
  const active = club.swims.filter(({ date, teamId }) => date >= '2026-09-01' && teamId === DEMO_TEAM.id);
  expect(new Set(active.map(({ swimmerId }) => swimmerId)).size).toBeGreaterThanOrEqual(120);
});

test('a population comes close to the size asked for, in every LSC', () => {
  const { teams, swimmers, swims } = generated(everyLsc(2000, 40_000), { until: TODAY });
  expect(swimmers.length / 2000).toBeCloseTo(1, 1);
  expect(swims.length / 40_000).toBeCloseTo(1, 1);
  expect(new Set(teams.map(({ lsc }) => lsc)).size).toBe(LSCS.length);
});

test.each([TODAY, '2027-03-20', '2027-08-01', '2027-10-01'])('the cast keeps its story on %s', (today) => {
  const { swimmers, swims } = generated(SIZES.club, { until: today });
  const swimsOf = ({ id }) => swims.filter(({ swimmerId }) => swimmerId === id);

  const { birthDate } = swimmers.find(({ id }) => id === CAST.agingUp.id);
  expect([40, 41].map((days) => ageOn(birthDate, addDays(today, days)))).toEqual([12, 13]);
  expect(bestSwim(swimsOf(CAST.agingUp), '100 FR', 'SCY').timeCs).toBe(6350);

  const senior = swimsOf(CAST.outsideWindow);
  const inWindow = senior.filter(({ date }) => date >= '2026-06-01');
  expect(bestSwim(senior, '100 BK', 'SCY')).toMatchObject({ timeCs: 5695, date: '2026-03-13' });
  expect(bestSwim(inWindow, '100 BK', 'SCY').timeCs).toBe(5731);
  expect(bestSwim(inWindow, '100 BK', 'LCM').timeCs).toBeGreaterThan(6679);
});
