import { statement } from './statement';
import type { HouseholdEntry } from './tables';

type ById = Pick<HouseholdEntry, 'id'>;

export const selectHousehold = statement((db, p: ById) =>
  db.selectFrom('households').select(['seq', 'body']).where('id', '=', p.id),
);

export const selectHouseholdByCode = statement((db, p: Pick<HouseholdEntry, 'code'>) =>
  db.selectFrom('households').select('id').where('code', '=', p.code),
);

/** Every write to a household takes this lock first, so they commit in the order of their sequence numbers. */
export const lockHousehold = statement((db, p: ById, engine) => {
  const query = db.selectFrom('households').selectAll().where('id', '=', p.id);
  return engine === 'postgres' ? query.forUpdate() : query;
});

export const insertHousehold = statement((db, p: Pick<HouseholdEntry, 'id' | 'code' | 'body'>) =>
  db
    .insertInto('households')
    .values({ id: p.id, code: p.code, body: p.body, seq: 0, record_count: 0, byte_count: 0 }),
);

export const updateHousehold = statement((db, p: Pick<HouseholdEntry, 'id' | 'code' | 'body'>) =>
  db.updateTable('households').set({ code: p.code, body: p.body }).where('id', '=', p.id),
);

export const updateCounters = statement((db, p: Omit<HouseholdEntry, 'code' | 'body'>) =>
  db
    .updateTable('households')
    .set({ seq: p.seq, record_count: p.record_count, byte_count: p.byte_count })
    .where('id', '=', p.id),
);

export const deleteHousehold = statement((db, p: ById) => db.deleteFrom('households').where('id', '=', p.id));
