import type { CredentialRow, PinSlotRow } from './lock-access.table';

/** Slots 0 to 9 are left to the property. */
const FIRST_MANAGED_SLOT = 10;
export const LAST_MANAGED_SLOT = 250;
export const MAX_REJECTED_WRITES = 3;

/** Every operation ends with a read of `slot`, and the answer to that read completes it. */
export interface PinOperation {
  /** `probe` looks for an empty slot; `verify` reads a reserved slot whose content is unknown. */
  type: 'delete' | 'verify' | 'probe' | 'write';
  slot: number;
}

export function hasWriteAttemptsLeft(credential: CredentialRow): boolean {
  return credential.rejectedWriteCount < MAX_REJECTED_WRITES;
}

export function findCredentialWithoutSlot(
  activeCredentials: CredentialRow[],
  slots: PinSlotRow[],
): CredentialRow | undefined {
  return activeCredentials
    .filter(hasWriteAttemptsLeft)
    .find(({ id }) => !slots.some((row) => row.credentialId === id && row.revokedAt === null));
}

/** Lists what remains to be done on one lock. Deletions come first, because they revoke access. */
export function listPinOperations(
  activeCredentials: CredentialRow[],
  slots: PinSlotRow[],
  foreignSlots: ReadonlySet<number>,
): PinOperation[] {
  const writableIds = activeCredentials.filter(hasWriteAttemptsLeft).map(({ id }) => id);
  const deletions = slots
    .filter((row) => row.revokedAt !== null)
    .map(({ slot }): PinOperation => ({ type: 'delete', slot }));
  const verifications = slots
    .filter(
      (row) => row.revokedAt === null && !row.isConfirmed && writableIds.includes(row.credentialId),
    )
    .map(({ slot }): PinOperation => ({ type: 'verify', slot }));
  if (!findCredentialWithoutSlot(activeCredentials, slots)) return [...deletions, ...verifications];

  const usedSlots = new Set([...foreignSlots, ...slots.map(({ slot }) => slot)]);
  let candidateSlot = FIRST_MANAGED_SLOT;
  while (usedSlots.has(candidateSlot)) candidateSlot += 1;
  return [...deletions, ...verifications, { type: 'probe', slot: candidateSlot }];
}
