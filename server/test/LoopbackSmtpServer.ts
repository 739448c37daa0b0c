import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that records the messages it accepts. */
export class LoopbackSmtpServer {
  readonly messages: Email[] = [];
  isRejecting = false;

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => {
      callback(this.isRejecting ? new Error(`Mailbox ${address} is unavailable`) : null);
    },
    onData: (stream, _session, callback) => {
      void buffer(stream).then(async (rawMessage) => {
        this.messages.push(await PostalMime.parse(rawMessage));
        callback();
      });
    },
  });

  get url(): string {
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  stop(): Promise<void> {
    return new Promise((resolve) => {
      this.server.close(resolve);
    });
  }

  getLatestCode(): string {
    const code = this.messages.at(-1)?.text?.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error('No message with a six-digit code was received');
    return code;
  }
}
