import { type InvitedLockGrant, invitedLockGrantSchema } from '@casita/contracts';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { SecretCipher } from '../common/secret-cipher';
import { Database } from '../database/database';
import type { DeviceRow } from '../devices/devices.table';
import { supportsPinProgramming } from '../lock-access/pin-slots.service';
import { type InvitationRow, invitations } from './invitations.table';

type Recipient = Pick<InvitationRow, 'unitId' | 'email'>;

/** Keeps the access that pending invitations would grant consistent with later changes. */
@Injectable()
export class PendingInvitationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly cipher: SecretCipher,
  ) {}

  decryptGrants({ lockAccessCipher }: InvitationRow): InvitedLockGrant[] {
    if (lockAccessCipher === null) return [];
    return invitedLockGrantSchema
      .array()
      .parse(JSON.parse(this.cipher.decryptText(lockAccessCipher)));
  }

  closeInvitation(invitationId: string, status: 'accepted' | 'revoked'): void {
    this.updateInvitation(invitationId, { status, lockAccessCipher: null });
  }

  revokeInvitations(recipient: Recipient): void {
    for (const { id } of this.listByRecipient(recipient)) this.closeInvitation(id, 'revoked');
  }

  /** An older invitation would restore the lock access that `invitation` replaces. */
  revokeOlderInvitations(invitation: InvitationRow): void {
    const pendingIds = this.listByRecipient(invitation).map(({ id }) => id);
    for (const id of pendingIds.slice(0, pendingIds.indexOf(invitation.id)))
      this.closeInvitation(id, 'revoked');
  }

  /** Prevents an invitation from restoring superseded access to a lock. */
  removeGrants(recipient: Recipient, deviceId: string): void {
    for (const invitation of this.listByRecipient(recipient)) {
      const grants = this.decryptGrants(invitation).filter((grant) => grant.deviceId !== deviceId);
      this.updateInvitation(invitation.id, {
        lockAccessCipher: this.cipher.encryptText(JSON.stringify(grants)),
      });
    }
  }

  /** Throws 409 when an unexpired invitation to another address grants `pin` for `lock`. */
  assertPinIsUnreserved(lock: DeviceRow, pin: string, email: string): void {
    const isReserved = this.listByUnit(lock.unitId)
      .filter((invitation) => invitation.email !== email && invitation.expiresAt > this.clock.now())
      .flatMap((invitation) => this.decryptGrants(invitation))
      .some((grant) => grant.deviceId === lock.id && grant.pin === pin);
    if (isReserved && supportsPinProgramming(lock))
      throw new ApiError('conflict', `pin: a pending invitation has this PIN for lock ${lock.id}`);
  }

  private listByRecipient({ unitId, email }: Recipient): InvitationRow[] {
    return this.listByUnit(unitId).filter((invitation) => invitation.email === email);
  }

  /** Oldest first. */
  private listByUnit(unitId: string): InvitationRow[] {
    return this.database.orm
      .select()
      .from(invitations)
      .where(and(eq(invitations.unitId, unitId), eq(invitations.status, 'pending')))
      .orderBy(sql`rowid`)
      .all();
  }

  private updateInvitation(invitationId: string, changes: Partial<InvitationRow>): void {
    this.database.orm
      .update(invitations)
      .set(changes)
      .where(eq(invitations.id, invitationId))
      .run();
  }
}
