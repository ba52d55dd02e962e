import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { Connection, Engine } from './database';
import type { Tables } from './tables';

class Placeholder<Params> {
  readonly name: keyof Params;

  constructor(name: keyof Params) {
    this.name = name;
  }
}

type Build<Params, Row> = (db: Kysely<Tables>, params: Params, engine: Engine) => Compilable<Row>;

/**
 * A query that is built and compiled once, which costs more than running it. `build` is given placeholders,
 * so it may pass its params to the query but not look at them.
 */
export function statement<Params extends object, Row>(
  build: Build<Params, Row>,
): (connection: Connection, params: Params) => Promise<Row[]> {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  const placeholders = new Proxy({} as Params, { get: (_, name) => new Placeholder(name as keyof Params) });

  return async ({ db, engine }, params) => {
    const query = (compiled[engine] ??= build(db, placeholders, engine).compile());
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
