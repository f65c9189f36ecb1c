import assert from 'node:assert/strict';
import type { CaughtMail } from '../../dev/stand-ins/mail-catcher';
import { eventually } from './eventually';

/** Takes the oldest mail to an address out of a test backend's inbox, waiting for it if need be. */
export async function nextMail({ inbox }: { inbox: CaughtMail[] }, address: string, subject = /./) {
  const find = () => inbox.find((mail) => mail.to === address && subject.test(mail.subject));
  const mail = await eventually(() => find() ?? assert.fail(`No mail to ${address}`));
  inbox.splice(inbox.indexOf(mail), 1);
  return { ...mail, code: /^\d{8}$/m.exec(mail.text)?.[0], link: /^https?:\S+$/m.exec(mail.text)?.[0] };
}
