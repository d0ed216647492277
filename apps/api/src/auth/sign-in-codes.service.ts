import { setImmediate } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, resolveLanguage, SIGN_IN_CODE_LENGTH } from '@casita/contracts';
import { Inject, Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { AppClock, PRUNE_INTERVAL_MS } from '../common/app-clock';
import { BackgroundTasks } from '../common/background-tasks';
import { generateCode } from '../common/generate-code';
import { LOGGER } from '../common/logging';
import { SecretCipher } from '../common/secret-cipher';
import { Database } from '../database/database';
import { MailService } from '../mail/mail.service';
import { ResidentsService } from '../residents/residents.service';
import type { ResidentRow } from '../residents/residents.table';
import { createSignInCodeMail } from './sign-in-code-mail';
import { signInCodes } from './sign-in-codes.table';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;

@Injectable()
export class SignInCodesService implements OnModuleInit, OnApplicationShutdown {
  private readonly tasks: BackgroundTasks;

  constructor(
    private readonly database: Database,
    private readonly clock: AppClock,
    private readonly cipher: SecretCipher,
    private readonly residents: ResidentsService,
    private readonly mail: MailService,
    @Inject(LOGGER) logger: Logger,
  ) {
    this.tasks = new BackgroundTasks(logger, 'Sign-in code delivery failed');
  }

  onModuleInit(): void {
    this.clock.setInterval(() => this.pruneCodes(), PRUNE_INTERVAL_MS);
  }

  onApplicationShutdown(): Promise<void> {
    return this.tasks.drainTasks();
  }

  /** Works after the response is sent, so its timing does not reveal whether `email` is known. */
  requestCode(email: string): void {
    this.tasks.trackTask(setImmediate().then(() => this.issueCode(email)));
  }

  /** Returns the resident when `code` is valid. A wrong code costs every open code one attempt. */
  consumeCode(email: string, code: string): ResidentRow | undefined {
    const resident = this.residents.findResidentByEmail(email);
    if (!resident) return undefined;

    const { orm } = this.database;
    const isOpen = and(
      eq(signInCodes.residentId, resident.id),
      gt(signInCodes.remainingAttempts, 0),
      gt(signInCodes.createdAt, this.clock.now() - CODE_LIFETIME_MINUTES * MINUTE_MS),
    );
    const match = orm
      .select()
      .from(signInCodes)
      .where(and(isOpen, eq(signInCodes.codeHash, this.cipher.hashCode(code))))
      .get();
    const remainingAttempts = match ? 0 : sql`${signInCodes.remainingAttempts} - 1`;
    orm.update(signInCodes).set({ remainingAttempts }).where(isOpen).run();
    return match && resident;
  }

  private async issueCode(email: string): Promise<void> {
    const resident = this.residents.findResidentByEmail(email);
    if (!resident) return;

    const { orm } = this.database;
    const now = this.clock.now();
    const recentCodes = orm
      .select()
      .from(signInCodes)
      .where(and(eq(signInCodes.residentId, resident.id), gt(signInCodes.createdAt, now - HOUR_MS)))
      .all();
    if (recentCodes.length >= MAX_CODES_PER_HOUR) return;

    const code = generateCode(SIGN_IN_CODE_LENGTH);
    orm
      .insert(signInCodes)
      .values({
        residentId: resident.id,
        codeHash: this.cipher.hashCode(code),
        remainingAttempts: MAX_ATTEMPTS_PER_CODE,
        createdAt: now,
      })
      .run();
    const language = resolveLanguage(resident.locale, resident.systemLanguage);
    await this.mail.sendMail(email, createSignInCodeMail(language, code, CODE_LIFETIME_MINUTES));
  }

  private pruneCodes(): void {
    this.database.orm
      .delete(signInCodes)
      .where(lte(signInCodes.createdAt, this.clock.now() - HOUR_MS))
      .run();
  }
}
