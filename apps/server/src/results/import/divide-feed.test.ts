import { expect, test } from 'vitest';
import { divideFeed } from './parts.ts';

test("a very long object is divided, with what its swims refer to first and each swimmer's meet whole", () => {
  const swims = Array.from({ length: 30_001 }, (_, index) => ({
    swimmerId: `s${index % 20_000}`,
    meetId: 'm',
  }));
  const [first, ...lines] = divideFeed({ swims, meets: [{ id: 'm' }] });
  expect(first).toEqual({ meets: [{ id: 'm' }] });
  expect(lines).toHaveLength(7);
  expect(new Set(lines.flatMap((line) => line.swims)).size).toBe(swims.length);
  const swimmers = lines.flatMap((line) => [...new Set(line.swims.map(({ swimmerId }) => swimmerId))]);
  expect(swimmers).toHaveLength(20_000);
});
