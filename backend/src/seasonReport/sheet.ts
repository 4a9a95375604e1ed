import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

export const INK = {
  navy: '#1B3B6F',
  navyTint: '#EEF3F9',
  onNavy: '#FFFFFF',
  onNavyQuiet: '#C5D3E8',
  cyan: '#00A8E8',
  line: '#D5DEEA',
  text: '#0F172A',
  quiet: '#55677F',
  action: '#0077A5',
  good: '#008068',
} as const;

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 54, bottom: 64 } as const;
export const COLUMN_WIDTH = PAGE.width - 2 * PAGE.margin;

const STYLES = {
  title: { font: 'Bold', size: 34, color: INK.onNavy },
  heading: { font: 'Bold', size: 15, color: INK.navy },
  strong: { font: 'Bold', size: 11.5, color: INK.text },
  body: { font: 'Regular', size: 11, color: INK.text },
  label: { font: 'Bold', size: 9.5, color: INK.quiet },
  small: { font: 'Regular', size: 9.5, color: INK.quiet },
} as const;
type TextStyle = keyof typeof STYLES;

interface Placing {
  x?: number;
  y?: number;
  width?: number;
  color?: string;
  align?: 'right';
  /** Cuts it short with an ellipsis, and never starts a new page. */
  oneLine?: boolean;
}

const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\u20E3]/u;
const INVISIBLE = /(?!\n)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu;
export const UNPRINTABLE = '[…]';

/** pdfkit has no public way to ask what the current font can draw. */
interface WithFont {
  _font: { font: { hasGlyphForCodePoint(codePoint: number): boolean } };
}

/** A document with the report's type styles, which prints any text without empty boxes. */
export class Sheet {
  readonly doc: PDFKit.PDFDocument;
  /** Whether any words were in a script that the font lacks. */
  leftOutWords = false;

  constructor(title: string, author: string) {
    const fontPath = (weight: string): string =>
      createRequire(import.meta.url).resolve(`source-sans/TTF/SourceSans3-${weight}.ttf`);
    const { margin, bottom } = PAGE;
    this.doc = new PDFDocument({
      size: 'A4',
      margins: { top: margin, left: margin, right: margin, bottom },
      font: fontPath('Regular'),
      bufferPages: true,
      lang: 'en-GB',
      displayTitle: true,
      info: { Title: title, Author: author },
    });
    for (const weight of ['Regular', 'Bold']) this.doc.registerFont(weight, fontPath(weight));
  }

  /** An emoji is dropped. A run of words in a script that the font lacks leaves a mark. */
  private printable(text: string): string {
    const { font } = (this.doc as unknown as WithFont)._font;
    return text
      .normalize('NFC')
      .replace(/\t/g, ' ')
      .replace(INVISIBLE, '')
      .replace(/[^\n -~]/gu, (character) => {
        if (font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
        return EMOJI.test(character) ? '' : '\0';
      })
      .replace(/\0( ?\0)*/g, () => {
        this.leftOutWords = true;
        return UNPRINTABLE;
      })
      .replace(/ {2,}/g, ' ')
      .replace(/\n{3,}/g, '\n\n')
      .trim();
  }

  write(style: TextStyle, text: string, placing: Placing = {}): void {
    const { doc } = this;
    const { font, size, color } = STYLES[style];
    const { x = PAGE.margin, y = doc.y, width = PAGE.width - PAGE.margin - x, align, oneLine } = placing;
    doc
      .font(font)
      .fontSize(size)
      .fillColor(placing.color ?? color);
    const limits = oneLine && { height: doc.currentLineHeight(true) + 1, ellipsis: true };
    doc.text(this.printable(text), x, y, { width, align, ...limits });
  }

  heightOf(style: TextStyle, text: string, x: number): number {
    this.doc.font(STYLES[style].font).fontSize(STYLES[style].size);
    return this.doc.heightOfString(this.printable(text), { width: PAGE.width - PAGE.margin - x });
  }

  space(points: number): void {
    this.doc.y += points;
  }

  /** Starts a new page unless this much is left, so that a heading stays with what follows it. */
  keep(points: number): void {
    if (this.doc.y + points > PAGE.height - PAGE.bottom) this.doc.addPage();
  }

  rule(): void {
    const { doc } = this;
    doc
      .moveTo(PAGE.margin, doc.y)
      .lineTo(PAGE.width - PAGE.margin, doc.y)
      .lineWidth(0.75)
      .stroke(INK.line);
  }
}
