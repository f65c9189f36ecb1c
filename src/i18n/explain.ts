import type { Problem } from '../../domain/refusal';
import { toProblem } from '../sync/parts';
import { i18n } from '.';

/** A refusal in the user's language. English is the refusal's own message. */
export const explainProblem = ({ code, message, params }: Problem): string =>
  i18n.exists(`refusals:${code}`) ? i18n.t(`refusals:${code}`, { defaultValue: '', replace: params }) : message;

/** Anything thrown, as a sentence for the user. A developer's error text is never shown. */
export const explain = (error: unknown) => explainProblem(toProblem(error));
