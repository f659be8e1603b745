import { INTERSECTIONS } from '../map/intersections';

export interface SamplePerson {
  email: string;
  displayName: string;
  description: string;
}

export const HOME = INTERSECTIONS.haightCole;
export const STUDIO = INTERSECTIONS.frederickStanyan;
export const SCHOOL = INTERSECTIONS.oakMasonic;
export const JONAS_HOME = INTERSECTIONS.frederickClayton;

/** The recovery key of every account in `SAMPLE_PEOPLE`. */
export const SAMPLE_RECOVERY_KEY = 'TEST'.repeat(8);

export const SAMPLE_PEOPLE = {
  ada: { email: 'ada@example.com', displayName: 'Ada', description: 'Has everything' },
  noor: { email: 'noor@example.com', displayName: 'Noor', description: "Ada's family" },
  jonas: { email: 'jonas@example.com', displayName: 'Jonas', description: "Ada's friend" },
  mika: { email: 'mika@example.com', displayName: 'Mika', description: "Ada's friend" },
} satisfies Record<string, SamplePerson>;

/** The first sign-in creates the last one. */
export const TEST_LOGINS: Pick<SamplePerson, 'email' | 'description'>[] = [
  ...Object.values(SAMPLE_PEOPLE),
  { email: 'empty@example.com', description: 'Empty account' },
];
