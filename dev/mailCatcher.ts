import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { MailMessage } from '@rotaloom/server/platform/mail/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** A real SMTP server on loopback that keeps what it receives. */
export class MailCatcher extends EventEmitter<{ message: [MailMessage] }> {
  readonly messages: MailMessage[] = [];
  /** Recipients to reject, each with its SMTP status. */
  readonly rejections = new Map<string, number>();
  /** While false, every connection and message gets status 421. The port stays bound. */
  isAvailable = true;
  /** While true, messages are accepted unread. Parsing them would slow a benchmark's clients. */
  isDiscarding = false;
  private server: SMTPServer | undefined;
  private port = 0;

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  async start(): Promise<void> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onConnect: (_session, done) => done(this.getOutageError()),
      onMailFrom: (_address, _session, done) => done(this.getOutageError()),
      onRcptTo: ({ address }, _session, done) => {
        const status = this.rejections.get(address);
        done(status ? createSmtpError(status, 'Recipient rejected') : null);
      },
      onData: (stream, { envelope }, done) => {
        if (this.isDiscarding) return void stream.on('end', done).resume();
        simpleParser(stream).then(({ subject = '', text = '', html }) => {
          for (const { address } of envelope.rcptTo)
            this.storeMessage({
              recipient: address,
              subject,
              text,
              html: html || '',
            });
          done();
        }, done);
      },
    });
    // A client that is killed in mid-message resets its socket, which is not the catcher's failure.
    this.server.on('error', () => {});
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
  }

  listMessagesTo(recipient: string): MailMessage[] {
    return this.messages.filter((message) => message.recipient === recipient);
  }

  /** The code in the newest sign-in mail to `recipient`. */
  findSignInCode(recipient: string): string | undefined {
    return this.listMessagesTo(recipient)
      .flatMap((message) => /^\d{8}$/m.exec(message.text) ?? [])
      .at(-1);
  }

  private getOutageError(): Error | null {
    return this.isAvailable
      ? null
      : createSmtpError(421, 'Service unavailable');
  }

  private storeMessage(message: MailMessage): void {
    this.messages.push(message);
    this.emit('message', message);
  }
}
