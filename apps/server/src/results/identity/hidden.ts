import type { Writer } from '../../db/shared-data/writer.ts';
import type { EntrantRow } from './entrant.ts';

/**
 * A new swimmer who may be a hidden one, such as her name in a sheet with no team, starts out hidden too.
 * `lookalikes` has, for each new swimmer's entrant, the swimmers whom they may be.
 */
export async function hideLookalikes(writer: Writer, lookalikes: Map<EntrantRow, string[]>): Promise<void> {
  const { db, engine, touched } = writer;
  const ids = [...lookalikes.values()].flat();
  if (ids.length === 0) return;
  const rows = await db
    .selectFrom('swimmers')
    .select('id')
    .where(engine.isIn('id', ids))
    .where('hidden', '=', 1)
    .execute();
  const hidden = new Set(rows.map(({ id }) => id));
  for (const [{ name, swimmerId }, others] of lookalikes) {
    const hiddenId = others.find((id) => hidden.has(id));
    if (!hiddenId) continue;
    touched.hidden.add(swimmerId);
    writer.notes.push(
      `${name} may be hidden swimmer ${hiddenId}, and is hidden too. If this is someone else: swimtrack swimmers unhide ${swimmerId}`,
    );
  }
}
