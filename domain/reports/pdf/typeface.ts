import type { EmbeddedFont } from './embedding';

const NO_GLYPH = '□';
const INVISIBLE = /[\u0000-\u0009\u000b-\u001f\u007f-\u009f]/g;
const JOINERS = /[\u200b-\u200f\ufe0f]/g;

/**
 * A font that measures and encodes a character at a time, once. Shaping whole strings is far slower,
 * and would turn typed text such as `->` into symbols.
 */
export class Typeface {
  private readonly glyphs = new Map<string, { code: string; width: number }>();

  constructor(readonly font: EmbeddedFont) {}

  private glyph(character: string) {
    let glyph = this.glyphs.get(character);
    if (!glyph) {
      glyph = this.font.glyphFor(/\s/.test(character) ? ' ' : this.font.has(character) ? character : NO_GLYPH);
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }

  /** Glyph numbers in hexadecimal, so nothing in the text can be taken for a PDF instruction. */
  encode(text: string): string {
    return Array.from(text, (character) => this.glyph(character).code).join('');
  }

  width(text: string, size: number): number {
    let width = 0;
    for (const character of text) width += this.glyph(character).width;
    return width * size;
  }

  /** Breaks text at its own line ends, then between words, and within a word that is wider than the line. */
  wrap(given: string, size: number, room: number): string[] {
    const text = given.normalize().replace(/\r\n?/g, '\n').replace(INVISIBLE, ' ').replace(JOINERS, '').trim();
    const lines: string[] = [];
    for (const paragraph of text ? text.split('\n') : []) {
      let line = '';
      let used = 0;
      for (const word of paragraph.split(/(?= )/)) {
        for (const piece of this.width(word.trimStart(), size) > room ? word : [word]) {
          const width = this.width(piece, size);
          if (line && used + width > room) {
            lines.push(line);
            line = piece.trimStart();
            used = this.width(line, size);
          } else {
            line += piece;
            used += width;
          }
        }
      }
      lines.push(line);
    }
    return lines;
  }
}
