import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  type InvitationPreview,
  type InvitationRequest,
  type InvitationSummary,
  toIsoString,
} from '@casita/contracts';
import { Inject, Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { eq } from 'drizzle-orm';
import type { Logger } from 'pino';
import { ApiError, requireFound } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { generateCode } from '../common/generate-code';
import { LOGGER } from '../common/logging';
import { SecretCipher } from '../common/secret-cipher';
import { type AppConfig, extractMailAddress } from '../config/app-config';
import { Database } from '../database/database';
import { DevicesService } from '../devices/devices.service';
import { LockAccessService } from '../lock-access/lock-access.service';
import { MailService } from '../mail/mail.service';
import { ResidentsService } from '../residents/residents.service';
import type { ResidentRow } from '../residents/residents.table';
import { UnitsService } from '../units/units.service';
import { createInvitationMail } from './invitation-mail';
import { type InvitationRow, invitations } from './invitations.table';
import { PendingInvitationsService } from './pending-invitations.service';

const DEFAULT_LIFETIME_MS = 14 * DAY_MS;

const ERROR_CODE_BY_STATUS = {
  accepted: 'invitation_used',
  expired: 'invitation_expired',
  revoked: 'invitation_revoked',
} as const;

function maskEmail(email: string): string {
  return `${email[0]}•••${email.slice(email.lastIndexOf('@'))}`;
}

@Injectable()
export class InvitationsService {
  constructor(
    private readonly config: ConfigService<AppConfig, true>,
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly cipher: SecretCipher,
    private readonly mail: MailService,
    private readonly units: UnitsService,
    private readonly residents: ResidentsService,
    private readonly devices: DevicesService,
    private readonly lockAccess: LockAccessService,
    private readonly pendingInvitations: PendingInvitationsService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  async createInvitation(request: InvitationRequest): Promise<InvitationSummary> {
    const unit = this.units.getUnit(request.unitId);
    const grants = request.lockAccess ?? [];
    this.validateRequest(request);

    const now = this.clock.now();
    const code = generateCode(INVITATION_CODE_LENGTH, INVITATION_CODE_ALPHABET);
    const invitation: InvitationRow = {
      id: randomUUID(),
      codeHash: this.cipher.hashCode(code),
      unitId: unit.id,
      email: request.email,
      displayName: request.displayName,
      language: request.language ?? 'en',
      status: 'pending',
      lockAccessCipher: this.cipher.encryptText(JSON.stringify(grants)),
      moveInAt: request.moveInAt ? Date.parse(request.moveInAt) : now,
      expiresAt: request.expiresAt ? Date.parse(request.expiresAt) : now + DEFAULT_LIFETIME_MS,
    };
    this.database.orm.insert(invitations).values(invitation).run();

    try {
      const content = createInvitationMail(invitation, unit, code, this.config.get('PUBLIC_URL'));
      await this.mail.sendMail(invitation.email, content);
    } catch (error) {
      this.database.orm.delete(invitations).where(eq(invitations.id, invitation.id)).run();
      this.logger.error({ err: error }, 'Invitation delivery failed');
      throw new ApiError(
        'mail_unavailable',
        'The SMTP server did not accept the e-mail; no invitation was created',
      );
    }
    return this.toSummary(invitation);
  }

  getSummary(invitationId: string): InvitationSummary {
    const invitation = this.database.orm
      .select()
      .from(invitations)
      .where(eq(invitations.id, invitationId))
      .get();
    return this.toSummary(requireFound(invitation, 'invitation', invitationId));
  }

  validateCode(code: string): InvitationPreview {
    const invitation = this.findByCode(code);
    if (!invitation) {
      throw new ApiError('invitation_unknown', 'No invitation has this code', {
        email: extractMailAddress(this.config.get('MAIL_FROM')),
      });
    }
    const unit = this.units.getUnit(invitation.unitId);
    const { status } = this.toSummary(invitation);
    if (status !== 'pending') {
      const { email, phone } = unit.propertyContact;
      throw new ApiError(ERROR_CODE_BY_STATUS[status], `The invitation status is ${status}`, {
        email,
        phone,
      });
    }
    return {
      propertyName: unit.propertyName,
      unitLabel: unit.label,
      maskedEmail: maskEmail(invitation.email),
    };
  }

  /** Returns undefined unless `code` belongs to a pending invitation for `email`. */
  acceptInvitation(email: string, code: string): ResidentRow | undefined {
    const invitation = this.findByCode(code);
    if (invitation?.email !== email || this.toSummary(invitation).status !== 'pending')
      return undefined;

    const { unitId, displayName, language, moveInAt } = invitation;
    const resident = this.residents.getOrCreateResident({
      unitId,
      email,
      displayName,
      systemLanguage: language,
      moveInAt,
    });
    for (const grant of this.pendingInvitations.decryptGrants(invitation)) {
      const isLockStillAssigned = this.devices.findDevice(grant.deviceId) !== undefined;
      if (isLockStillAssigned) this.lockAccess.grantAccess(resident, grant.deviceId, grant);
    }
    this.pendingInvitations.revokeOlderInvitations(invitation);
    this.pendingInvitations.closeInvitation(invitation.id, 'accepted');
    return resident;
  }

  revokeInvitation(invitationId: string): void {
    if (this.getSummary(invitationId).status === 'accepted') {
      throw new ApiError(
        'conflict',
        `invitation ${invitationId} is accepted; move the resident out instead`,
      );
    }
    this.pendingInvitations.closeInvitation(invitationId, 'revoked');
  }

  private validateRequest({ unitId, email, moveInAt, lockAccess }: InvitationRequest): void {
    const resident = this.residents.findUnitResident(unitId, email);
    const isAwaitingMoveIn = resident !== undefined && resident.moveInAt > this.clock.now();
    if (isAwaitingMoveIn && moveInAt && Date.parse(moveInAt) !== resident.moveInAt) {
      throw new ApiError(
        'conflict',
        `moveInAt: resident ${resident.id} moves in at ${toIsoString(resident.moveInAt)}; move the resident out before changing the date`,
      );
    }
    for (const grant of lockAccess ?? []) {
      const lock = this.lockAccess.getGrantableLock(unitId, grant.deviceId, grant);
      this.lockAccess.assertPinIsUnshared(lock, grant.pin, resident?.id);
      this.pendingInvitations.assertPinIsUnreserved(lock, grant.pin, email);
    }
  }

  private findByCode(code: string): InvitationRow | undefined {
    return this.database.orm
      .select()
      .from(invitations)
      .where(eq(invitations.codeHash, this.cipher.hashCode(code)))
      .get();
  }

  private toSummary({ id, status, expiresAt }: InvitationRow): InvitationSummary {
    const isExpired = status === 'pending' && expiresAt <= this.clock.now();
    return { id, status: isExpired ? 'expired' : status, expiresAt: toIsoString(expiresAt) };
  }
}
