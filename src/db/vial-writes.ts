import { inArray, isNull } from 'drizzle-orm';

import { groupByKey } from '@/domain/group-by';
import { getItemKey } from '@/domain/item';
import { sortLatestFirst } from '@/domain/vial';

import type { WriteContext } from './database';
import { vials } from './schema/vials';

/** Closes all but the latest open vial of each item. Merge can leave an item with several. */
export function closeSupersededVials({ database, now }: WriteContext): void {
  const openVials = database.select().from(vials).where(isNull(vials.closedAt)).all();
  const vialGroups = [...groupByKey(sortLatestFirst(openVials), getItemKey).values()];
  const supersededIds = vialGroups.flatMap((group) => group.slice(1)).map(({ id }) => id);
  database
    .update(vials)
    .set({ closedAt: now.timestamp })
    .where(inArray(vials.id, supersededIds))
    .run();
}
