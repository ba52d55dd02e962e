import { statement } from './statement';
import type { MemberEntry } from './tables';

type ById = Pick<MemberEntry, 'id'>;

export const insertMemberIfNew = statement((db, p: Omit<MemberEntry, 'household_id'>) =>
  db
    .insertInto('members')
    .values({ id: p.id, token_hash: p.token_hash })
    .onConflict((conflict) => conflict.doNothing()),
);

export const selectMemberByToken = statement((db, p: Pick<MemberEntry, 'token_hash'>) =>
  db.selectFrom('members').select(['id', 'household_id']).where('token_hash', '=', p.token_hash),
);

/** Returns no row if the member is in a household already. */
export const seatMember = statement((db, p: ById & { household_id: string }) =>
  db
    .updateTable('members')
    .set({ household_id: p.household_id })
    .where('id', '=', p.id)
    .where('household_id', 'is', null)
    .returning('id'),
);

export const unseatMember = statement((db, p: ById) =>
  db.updateTable('members').set({ household_id: null }).where('id', '=', p.id),
);

/** Returns the household that the member was still in, if any. */
export const deleteMemberEntry = statement((db, p: ById) =>
  db.deleteFrom('members').where('id', '=', p.id).returning('household_id'),
);
