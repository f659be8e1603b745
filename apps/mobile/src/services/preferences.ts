import * as z from 'zod';

export const preferencesSchema = z.object({
  isOnboardingComplete: z.boolean().default(false),
  isCrowdReportingEnabled: z.boolean().default(true),
  areSeparationAlertsEnabled: z.boolean().default(true),
  areUnknownBeaconAlertsEnabled: z.boolean().default(true),
});

export type Preferences = z.output<typeof preferencesSchema>;
