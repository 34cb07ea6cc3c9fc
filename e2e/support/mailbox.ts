import { EventEmitter, once } from 'node:events';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 15_000;

/** A local SMTP server that keeps the unread messages of each recipient. */
export class Mailbox {
  private readonly unreadMessages = new Map<string, ParsedMail[]>();
  private readonly arrivals = new EventEmitter();
  private server: SMTPServer | null = null;

  constructor(readonly port: number) {}

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  async start(): Promise<void> {
    this.server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, session, done) => {
        simpleParser(stream).then((message) => {
          for (const { address } of session.envelope.rcptTo) {
            this.unreadMessages.set(address, [...(this.unreadMessages.get(address) ?? []), message]);
            this.arrivals.emit(address);
          }
          done();
        }, done);
      },
    });
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    await new Promise<void>((resolve) => this.server?.close(resolve));
  }

  /** Removes and returns the oldest unread message for `email`, waiting for one if necessary. */
  async readMessage(email: string): Promise<ParsedMail> {
    if (!this.unreadMessages.get(email)?.length) {
      await once(this.arrivals, email, { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) });
    }
    return this.unreadMessages.get(email)!.shift()!;
  }

  async readCode(email: string): Promise<string> {
    const { text } = await this.readMessage(email);
    const code = text?.match(/\b\d{3} ?\d{3}\b/)?.[0];
    if (!code) {
      throw new Error(`The message for ${email} has no 6-digit code: ${text}`);
    }
    return code.replace(' ', '');
  }
}
