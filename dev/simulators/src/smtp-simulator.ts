import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, startListening } from './listen';

const CODE_LINE_PATTERN = /^(\d{8}|[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4})$/m;

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  /** The invitation or sign-in code in `text`. */
  code: string | undefined;
}

/** An SMTP server that keeps every message. */
export class SmtpSimulator {
  url = '';
  isRejecting = false;
  readonly mailbox: ReceivedMail[] = [];

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: async (stream, session, callback) => {
      const { subject = '', text = '', html } = await simpleParser(stream);
      if (this.isRejecting) return callback(new Error('The simulator is set to reject mail'));

      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      this.mailbox.push({
        recipients,
        subject,
        text,
        html: html || '',
        code: text.match(CODE_LINE_PATTERN)?.[1],
      });
      callback();
    },
  });

  async startServer(): Promise<this> {
    // A client that is killed mid-session resets its connection, which is not a server failure.
    this.server.on('error', () => {});
    this.url = `smtp://${LOOPBACK_HOST}:${await startListening(this.server.server)}`;
    return this;
  }

  listMails(address: string): ReceivedMail[] {
    return this.mailbox.filter(({ recipients }) => recipients.includes(address));
  }

  stopServer(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
