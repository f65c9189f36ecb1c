import fontkit, { type Glyph } from '@pdf-lib/fontkit';
import { zlibSync } from 'fflate';
import { Cache, CustomFontEmbedder, type PDFContext } from 'pdf-lib/cjs/index.js';

/** Several times as fast as pdf-lib's `flateStream`, which has no setting for how hard it packs. */
export const embedStream = (context: PDFContext, bytes: Uint8Array) =>
  context.register(context.stream(zlibSync(bytes, { level: 1 }), { Filter: 'FlateDecode' }));

/**
 * A font that lists the widths and letters of just the glyphs that were drawn, where pdf-lib would work out thousands.
 * The font's file is embedded whole, because fontkit's subsets of Inter lose most of their letters.
 */
export class EmbeddedFont extends CustomFontEmbedder {
  private readonly drawn = new Set<Glyph>();

  constructor(file: Uint8Array) {
    super(fontkit.create(file), file);
    this.glyphCache = Cache.populatedBy(() => [...this.drawn].sort((a, b) => a.id - b.id));
    // The list may not be empty.
    this.glyphFor(' ');
  }

  has(character: string) {
    return this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  }

  glyphFor(character: string) {
    const glyph = this.font.glyphForCodePoint(character.codePointAt(0) ?? 0);
    this.drawn.add(glyph);
    return { code: glyph.id.toString(16).padStart(4, '0'), width: glyph.advanceWidth / this.font.unitsPerEm };
  }

  protected override async embedFontStream(context: PDFContext) {
    return embedStream(context, this.fontData);
  }
}
