import Type from 'typebox';
import { limits } from './limits';
import { unitSystems } from './units';

// What people type about themselves and their farms. Forms and routes check it by the same rules.

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 15;
export const INVITATION_DAYS = 30;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PHONE_LENGTH = 40;

export const locales = ['en', 'es', 'pt-BR'] as const;
export type Locale = (typeof locales)[number];

/** Leaves out whatever would let one address stand for several, or break out of a mail header. */
const addressPart = '[^\\s\\u0000-\\u001f\\u007f@,;:<>()\\[\\]\\\\".]+';
const emailPattern = `^\\s*${addressPart}(?:\\.${addressPart})*@${addressPart}(?:\\.${addressPart})+\\s*$`;
const phonePattern = '^[0-9+() ./-]*$';

export const Email = Type.String({ maxLength: 254, pattern: emailPattern });
export const Secret = Type.String({ maxLength: 1024 });
export const NewPassword = Type.String({ minLength: MIN_PASSWORD_LENGTH, maxLength: 1024 });

/** One line of text that is not blank. */
export const PlainName = Type.String({ maxLength: limits.nameLength, pattern: '^(?=.*\\S)[^\\u0000\\r\\n]*$' });

export const UserDetails = Type.Object({
  displayName: PlainName,
  phone: Type.Optional(Type.String({ maxLength: MAX_PHONE_LENGTH, pattern: phonePattern })),
  unitSystem: Type.Optional(Type.Enum(unitSystems)),
  locale: Type.Optional(Type.Enum(locales)),
});
export type UserDetails = Type.Static<typeof UserDetails>;

export const isEmail = (text: string) => new RegExp(emailPattern).test(text);

export const isPhone = (text: string) => new RegExp(phonePattern).test(text);

export const isLongEnough = (password: string) => Array.from(password).length >= MIN_PASSWORD_LENGTH;

export const normaliseEmail = (email: string) => email.trim().toLowerCase();

/** A code as it is typed or pasted, without its spaces and dashes. */
export const normaliseCode = (code: string) => code.replace(/\D/g, '');
