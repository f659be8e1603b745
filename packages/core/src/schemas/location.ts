import * as z from 'zod';

import { MAX_BATCH_SIZE, MAX_RADIUS_M, MIN_RADIUS_M } from '../limits';
import { idSchema, timestampSchema } from './primitives';
import { labelSchema, nameSchema } from './text';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.output<typeof coordinatesSchema>;

export const circleSchema = coordinatesSchema.extend({
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
});
export type Circle = z.output<typeof circleSchema>;

// getFixRejectionCode checks the ranges, so that one invalid fix does not fail its whole batch.
export const locationFixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  observedAt: timestampSchema,
});
export type LocationFix = z.output<typeof locationFixSchema>;

export const locationSourceSchema = z.enum(['self', 'network', 'satellite']);
export type LocationSource = z.output<typeof locationSourceSchema>;

export const targetLocationSchema = locationFixSchema.extend({
  label: z.string().nullable(),
  source: locationSourceSchema,
});
export type TargetLocation = z.output<typeof targetLocationSchema>;

export const locationReportSchema = locationFixSchema.extend({
  id: idSchema,
  label: labelSchema.nullish(),
  source: locationSourceSchema.exclude(['network']).optional(),
});
export type LocationReport = z.output<typeof locationReportSchema>;

export const reportBatchSchema = z.object({
  reports: z.array(locationReportSchema).max(MAX_BATCH_SIZE),
  battery: z.number().nullish().describe('Percent. A value outside 0 to 100 means unknown.'),
});
export type ReportBatch = z.output<typeof reportBatchSchema>;

export const reportRejectionCodeSchema = z.enum([
  'out_of_range',
  'zero_coordinates',
  'future_timestamp',
  'satellite_rate_limited',
]);
export type ReportRejectionCode = z.output<typeof reportRejectionCodeSchema>;

export const reportBatchResultSchema = z.object({
  rejected: z.array(z.object({ id: idSchema, code: reportRejectionCodeSchema })),
});
export type ReportBatchResult = z.output<typeof reportBatchResultSchema>;

export const savedLocationInputSchema = circleSchema.extend({ name: nameSchema });
export type SavedLocationInput = z.output<typeof savedLocationInputSchema>;

export const savedLocationSchema = circleSchema.extend({ id: idSchema, name: z.string() });
export type SavedLocation = z.output<typeof savedLocationSchema>;
