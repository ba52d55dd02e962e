import type { Kysely, SelectQueryBuilder } from 'kysely';
import { statement } from './statement';
import type { RecordEntry, Tables } from './tables';

type OfType = Pick<RecordEntry, 'household_id' | 'type'>;
type UnderParent = OfType & { parent_id: string };

/** The `lookup` of a pending or accepted assignment. */
export const OPEN = 'open';

function ofType(db: Kysely<Tables>, p: OfType): SelectQueryBuilder<Tables, 'records', object> {
  return db.selectFrom('records').where('household_id', '=', p.household_id).where('type', '=', p.type);
}

export const selectRecord = statement((db, p: OfType & { id: string }) =>
  ofType(db, p).select(['body', 'bytes', 'claims']).where('id', '=', p.id),
);

export const selectDeleted = statement((db, p: OfType & { id: string }) =>
  ofType(db, p).select('deleted').where('id', '=', p.id),
);

export const selectChildByLookup = statement((db, p: UnderParent & { lookup: string }) =>
  ofType(db, p).select('body').where('parent_id', '=', p.parent_id).where('lookup', '=', p.lookup),
);

export const selectLatestChild = statement((db, p: UnderParent) =>
  ofType(db, p).select('body').where('parent_id', '=', p.parent_id).orderBy('lookup', 'desc').limit(1),
);

export const selectOpen = statement((db, p: OfType) =>
  ofType(db, p).select('body').where('lookup', '=', OPEN),
);

export const upsertRecord = statement((db, p: RecordEntry) => {
  const { household_id, type, id, seq, deleted, parent_id, lookup, claims, bytes, body } = p;
  return db
    .insertInto('records')
    .values({ household_id, type, id, seq, deleted, parent_id, lookup, claims, bytes, body })
    .onConflict((conflict) =>
      conflict.columns(['household_id', 'type', 'id']).doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        deleted: ref('excluded.deleted'),
        parent_id: ref('excluded.parent_id'),
        lookup: ref('excluded.lookup'),
        claims: ref('excluded.claims'),
        bytes: ref('excluded.bytes'),
        body: ref('excluded.body'),
      })),
    );
});

export const deleteChildren = statement((db, p: UnderParent) =>
  db
    .deleteFrom('records')
    .where('household_id', '=', p.household_id)
    .where('type', '=', p.type)
    .where('parent_id', '=', p.parent_id)
    .returning(['id', 'bytes']),
);

export const deleteAllRecords = statement((db, p: Pick<RecordEntry, 'household_id'>) =>
  db.deleteFrom('records').where('household_id', '=', p.household_id),
);
