import { Controller, Post } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { AppClock } from '../common/app-clock';
import { type ActiveSession, CurrentSession, SuccessResponse } from '../common/route-decorators';
import { PushOutbox } from './push-outbox';
import { PushRecipients } from './push-recipients';

@Controller('me')
export class NotificationsController {
  constructor(
    private readonly clock: AppClock,
    private readonly recipients: PushRecipients,
    private readonly outbox: PushOutbox,
  ) {}

  @Post('test-alert')
  @SuccessResponse(202)
  sendTestAlert(@CurrentSession() session: ActiveSession): void {
    const recipient = this.recipients.findBySession(session.sessionId);
    if (!recipient) throw new ApiError('push_token_missing', 'The session has no push token');

    this.outbox.enqueueNotification([recipient], {
      content: { type: 'test_alert' },
      target: {},
      occurredAt: this.clock.now(),
      collapseKey: 'test alert',
    });
  }
}
