import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { AppConfig } from '../config/app-config';
import { type MailContent, renderHtml, renderPlainText } from './render-mail';

const SMTP_TIMEOUT_MS = 10_000;

@Injectable()
export class MailService {
  constructor(private readonly config: ConfigService<AppConfig, true>) {}

  async sendMail(address: string, content: MailContent): Promise<void> {
    // Loaded on first use, to keep idle memory low.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url: this.config.get<string>('SMTP_URL'),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({
      from: this.config.get<string>('MAIL_FROM'),
      to: address,
      subject: content.subject,
      text: renderPlainText(content),
      html: renderHtml(content),
    });
  }
}
