import { createTransport } from 'nodemailer';
import type { Routes } from '../http/context';
import { repeat } from '../http/repeat';
import { claimMail, dropMail, postponeMail, type QueuedMail } from './queue';

const LOOK_MS = 500;
const SMTP_MS = 20_000;

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Any other failure, a refused login or sender included, may be put right while the mail waits. */
const isNoSuchAddress = ({ command, responseCode = 0 }: SmtpFailure) => command === 'RCPT TO' && responseCode >= 500;

/** Works through the mail queue for as long as the server runs. */
export const mailSender: Routes = async (app, { pool, settings }) => {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_MS,
    greetingTimeout: SMTP_MS,
    socketTimeout: SMTP_MS,
  });

  async function deliver(mail: QueuedMail) {
    try {
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to: { name: '', address: mail.recipient },
        subject: mail.subject,
        text: mail.body,
      });
    } catch (error) {
      // The error's own text is left out of the log, because a mail server may quote the message in it.
      const { code, command, responseCode } = error as SmtpFailure;
      app.log.warn({ mailId: mail.id, attempts: mail.attempts, code, command, responseCode }, 'mail not sent');
      if (!isNoSuchAddress({ command, responseCode })) return postponeMail(pool, mail);
    }
    await dropMail(pool, mail);
  }

  repeat(app, LOOK_MS, async (closing) => {
    while (!closing.aborted) {
      const mail = await claimMail(pool);
      if (!mail) return;
      await deliver(mail);
    }
  });
};
