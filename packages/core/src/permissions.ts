import type { LostMode } from './schemas/lostMode';

export type TargetRole = 'owner' | 'familyMember' | 'sharee';

export type TargetAction =
  'view' | 'playSound' | 'setLostMode' | 'erase' | 'rename' | 'remove' | 'share' | 'viewHistory';

const ALLOWED_ROLES: Record<TargetAction, readonly TargetRole[]> = {
  view: ['owner', 'familyMember', 'sharee'],
  playSound: ['owner', 'familyMember', 'sharee'],
  setLostMode: ['owner', 'familyMember'],
  erase: ['owner'],
  rename: ['owner'],
  remove: ['owner'],
  share: ['owner'],
  viewHistory: ['owner'],
};

export function canPerformAction(role: TargetRole, action: TargetAction): boolean {
  return ALLOWED_ROLES[action].includes(role);
}

/** A family member cannot end or edit a lost mode that the owner set. */
export function canChangeLostMode(role: TargetRole, lostMode: LostMode | null): boolean {
  if (lostMode?.isSetByOwner) {
    return role === 'owner';
  }

  return canPerformAction(role, 'setLostMode');
}
