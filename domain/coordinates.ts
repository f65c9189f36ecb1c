import type { Position } from './records/parts';

/** Latitude first, to about a metre, as map apps show a place. */
export const writeCoordinates = ([longitude, latitude]: Position) => `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;

const amount = '(\\d+(?:\\.\\d+)?)';
const angle = `([+-]?)${amount}(?:\\s*°(?:\\s*${amount}\\s*'(?:\\s*${amount}\\s*")?)?)?`;
/** With the Spanish and Portuguese initials: oeste and leste. */
const side = '([NSEWOL])';
const gap = '[\\s,;]';

/** Each form gives six groups for each angle: a leading side, sign, degrees, minutes, seconds and a trailing side. */
const forms = [
  `()${angle}()${gap}+()${angle}()`,
  `()${angle}\\s*${side}${gap}*()${angle}\\s*${side}`,
  `${side}\\s*${angle}()${gap}*${side}\\s*${angle}()`,
].map((form) => new RegExp(`^${form}$`));

function readAngle([before, sign, degrees, minutes = '0', seconds = '0', after]: (string | undefined)[]) {
  const letter = before || after || '';
  const size =
    Number(minutes) < 60 && Number(seconds) < 60
      ? Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600
      : NaN;
  return { value: sign === '-' || /[SWO]/.test(letter) ? -size : size, letter };
}

function tidy(typed: string) {
  const text = typed
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[()]/g, '')
    .trim();
  return text.includes('.') ? text : text.replace(/(\d),(\d+)/g, '$1.$2');
}

/** A place as people type or paste it: decimal or in minutes and seconds, latitude first unless letters say otherwise. */
export function readCoordinates(typed: string): Position | null {
  const text = tidy(typed);
  const match = forms.map((form) => form.exec(text)).find(Boolean);
  if (!match) return null;
  const [first, second] = [readAngle(match.slice(1, 7)), readAngle(match.slice(7))];
  const [latitude, longitude] = /[NS]/.test(second.letter) ? [second, first] : [first, second];
  if (/[EWOL]/.test(latitude.letter) || /[NS]/.test(longitude.letter)) return null;
  return Math.abs(latitude.value) <= 90 && Math.abs(longitude.value) <= 180 ? [longitude.value, latitude.value] : null;
}
