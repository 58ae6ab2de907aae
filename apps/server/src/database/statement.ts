import { sql, type SQL } from 'drizzle-orm';
import type { Orm } from './database';

/** A query that Drizzle builds and PostgreSQL plans once for each connection. */
export function statement<Prepared>(
  name: string,
  build: (orm: Orm) => { prepare(name: string): Prepared },
): (orm: Orm) => Prepared {
  const built = new WeakMap<Orm, Prepared>();
  return (orm) => {
    const prepared = built.get(orm) ?? build(orm).prepare(name);
    built.set(orm, prepared);
    return prepared;
  };
}

/** A named parameter that may stand wherever SQL may. Its value goes to the driver as it is. */
export const param = (name: string): SQL => sql`${sql.placeholder(name)}`;

/** Parameters named after the fields that they fill. */
export function params(...fields: string[]): Record<string, SQL> {
  return Object.fromEntries(fields.map((field) => [field, param(field)]));
}
