import type { FeedStore } from '../../db/shared-data/feed-store.ts';

export const storePointsRows: FeedStore = async (writer, { pointsTables }) => {
  if (!pointsTables) return;
  const rows = pointsTables.map(({ kind, event, course, sex, age = null, year = null, baseCs, curve }) => ({
    id: [kind, course, sex, event, age, year].join('/'),
    kind,
    event,
    course,
    sex,
    age,
    year,
    baseCs,
    zeroRatio: curve?.zeroRatio ?? null,
    exponent: curve?.exponent ?? null,
  }));
  await writer.put('pointsRows', ['id'], rows);
};
