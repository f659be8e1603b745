import type { Database } from './database';

/**
 * `withClause` defines a table expression named `result`. Its rows arrive as one JSON value, which
 * is much faster to parse than separate columns, so its timestamps need `format_timestamp`.
 */
export function prepareStatement<Row>(
  { batchPool }: Database,
  name: string,
  withClause: string,
): (...values: unknown[]) => Promise<Row[]> {
  const text = `${withClause} select json_agg(result) as rows from result`;

  return async (...values) => {
    const result = await batchPool.query<{ rows: Row[] | null }>({ name, text, values });
    return result.rows[0]?.rows ?? [];
  };
}
