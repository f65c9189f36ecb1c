import type { Invitation } from '../../../domain/account';
import { locales, type Locale } from '../../../domain/account-input';
import { en } from './en';
import { es } from './es';
import { ptBR } from './pt-BR';

/** Mail is plain text, so a name that someone typed can only ever be text. */
export interface Letter {
  subject: string;
  body: string;
}

export interface Letters {
  signUp(code: string): Letter;
  reset(code: string): Letter;
  alreadyRegistered: Letter;
  notRegistered: Letter;
  passwordChanged: Letter;
  invitation(invitation: Invitation, link: string): Letter;
}

const byLocale: Record<Locale, Letters> = { en, es, 'pt-BR': ptBR };

export const lettersIn = (locale: string | undefined) => byLocale[locales.find((known) => known === locale) ?? 'en'];
