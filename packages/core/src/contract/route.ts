import type * as z from 'zod';

/**
 * - `account`: a signed-in device.
 * - `guest`: a sign-in without a device.
 * - `lostDevice`: a device's session that is older than the lost mode that its owner set.
 */
export type SessionScope = 'account' | 'guest' | 'lostDevice';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** A session whose scope is not listed gets 403. */
  access: 'public' | readonly SessionScope[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request parts that `R` declares, as a client sends them. */
export type RouteInput<R extends Route> = { [Part in keyof R & RequestPart]: z.input<R[Part]> };

/** The request parts that `R` declares, after validation. */
export type RouteRequest<R extends Route> = { [Part in keyof R & RequestPart]: z.output<R[Part]> };

export type RouteResponse<R extends Route> = z.output<R['response']>;
