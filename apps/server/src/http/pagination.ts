import { idSchema, timestampSchema, type PageQuery } from '@nearhand/core';
import * as z from 'zod';

import { createInvalidFieldError } from './httpError';

const CURSOR_SEPARATOR = '_';
const cursorSchema = z.tuple([timestampSchema, idSchema]);

interface PageKey {
  observedAt: string;
  id: string;
}

export interface PageRange {
  /** The last row of the previous page. */
  after: PageKey | undefined;
  limit: number;
}

function parseCursor(cursor: string): PageKey {
  const { data } = cursorSchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (data === undefined) {
    throw createInvalidFieldError('cursor', 'Must be the nextCursor of an earlier page.');
  }

  return { observedAt: new Date(data[0]).toISOString(), id: data[1] };
}

export async function loadPage<Row extends PageKey>(
  { cursor, limit }: PageQuery,
  listRows: (range: PageRange) => Promise<Row[]>,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const after = cursor === undefined ? undefined : parseCursor(cursor);
  // One extra row shows whether another page follows.
  const rows = await listRows({ after, limit: limit + 1 });
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;

  return {
    rows: rows.slice(0, limit),
    nextCursor: lastRow ? `${lastRow.observedAt}${CURSOR_SEPARATOR}${lastRow.id}` : null,
  };
}
