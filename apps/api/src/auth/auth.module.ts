import { Module } from '@nestjs/common';
import { InvitationsModule } from '../invitations/invitations.module';
import { MailModule } from '../mail/mail.module';
import { ResidentsModule } from '../residents/residents.module';
import { SessionsModule } from '../sessions/sessions.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { SignInCodesService } from './sign-in-codes.service';

@Module({
  imports: [InvitationsModule, MailModule, ResidentsModule, SessionsModule],
  controllers: [AuthController],
  providers: [AuthService, SignInCodesService],
})
export class AuthModule {}
