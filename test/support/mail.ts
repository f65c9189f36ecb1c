import { setTimeout as pause } from 'node:timers/promises';
import type { CaughtMail } from '../../dev/stand-ins/mail-catcher';

/** Waits until `look` finds something. */
export async function eventually<T>(look: () => T | Promise<T>, what: string): Promise<T> {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline; await pause(50)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** Takes the oldest mail to an address out of a test backend's inbox, waiting for it if need be. */
export async function nextMail({ inbox }: { inbox: CaughtMail[] }, address: string, subject = /./) {
  const find = () => inbox.find((mail) => mail.to === address && subject.test(mail.subject));
  const mail = await eventually(find, `mail to ${address}`);
  inbox.splice(inbox.indexOf(mail), 1);
  return { ...mail, code: /^\d{8}$/m.exec(mail.text)?.[0], link: /^https?:\S+$/m.exec(mail.text)?.[0] };
}
