import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** An SMTP server on loopback that delivers nothing. Gives the settings that point a backend at it. */
export async function startMailCatcher(onMail: (mail: CaughtMail) => void) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        onMail({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text, html: html || '' });
        done();
      }, done);
    },
  });
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));
  const { port } = smtp.server.address() as AddressInfo;
  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Fieldfare <mail@fieldfare.test>' },
    stop: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}
