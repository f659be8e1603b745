import * as z from 'zod';

const keyPairSchema = z.object({ publicKey: z.string(), privateKey: z.string() });

const accountSecretSchema = z.object({ recoveryKey: z.string(), accountKey: keyPairSchema });
export type AccountSecret = z.output<typeof accountSecretSchema>;

export const accountKeyStateSchema = z.object({
  secret: accountSecretSchema.nullable().default(null),
  /**
   * A new secret that the server may or may not have accepted. It replaces `secret` once it has.
   */
  pendingSecret: accountSecretSchema.optional(),
  isRecoveryKeySaved: z.boolean().default(false),
  /** The key pair of this device's pending KeyRequest. */
  requestKey: keyPairSchema.nullable().default(null),
});
export type AccountKeyState = z.output<typeof accountKeyStateSchema>;

/** `missing`: the account has no key yet. `locked`: it has one that this device does not hold. */
export type AccountKeyStatus = 'unknown' | 'missing' | 'locked' | 'unlocked';

export function getAccountKeyStatus(
  secret: AccountSecret | null,
  serverKey: { publicKey: string | null } | undefined,
): AccountKeyStatus {
  if (serverKey === undefined) {
    return 'unknown';
  }
  if (serverKey.publicKey === null) {
    return 'missing';
  }
  return serverKey.publicKey === secret?.accountKey.publicKey ? 'unlocked' : 'locked';
}
