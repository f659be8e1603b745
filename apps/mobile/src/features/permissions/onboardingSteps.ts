import type { PermissionName } from '../../platform/permissions';
import type { PermissionState } from '../../services/permissionService';

export const ONBOARDING_STEPS: PermissionName[] = [
  'location',
  'backgroundLocation',
  'notifications',
  'bluetooth',
];

/** Returns the first permission that the user has neither answered nor skipped. */
export function getOnboardingStep(
  permissions: PermissionState,
  finishedSteps: PermissionName[],
): PermissionName | undefined {
  return ONBOARDING_STEPS.filter(
    (name) => permissions[name] === 'undetermined' && !finishedSteps.includes(name),
  ).find((name) => name !== 'backgroundLocation' || permissions.location === 'granted');
}
