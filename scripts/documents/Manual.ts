import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { authorityName, provisionalMark } from '@/constants/answers';
import { APP } from '@/constants/app';
import { PAGE } from '@/constants/manuals';
import type { Edition } from '@/src/domain/dataSet';
import type { Box, TablePlacement } from '@/src/domain/documents';
import type { PdfContent } from './builtDocument';
import { FONTS, INK, STYLES, type Paper, type TextStyle } from './style';

export interface PageHeading {
  title: string;
  subtitle?: string;
  /** The page of the authority's publication that this one repeats. */
  sourcePage?: number | null;
}

const FOOTER_HEIGHT = 30;

/** A PDF in the house style, written from the top down. It keeps each page's text for the search. */
export class Manual {
  readonly placements: Record<string, TablePlacement> = {};
  /** The area between the margins, above the footer. */
  readonly left: number;
  readonly width: number;
  readonly bottom: number;
  /** Where the next block goes. */
  y = 0;

  private readonly pdf: PDFKit.PDFDocument;
  private readonly pageTexts: string[][] = [];
  private heading: PageHeading = { title: '' };
  private pageIndex = -1;

  constructor(
    private readonly edition: Edition,
    readonly title: string,
    private readonly paper: Paper,
  ) {
    this.left = paper.margin;
    this.width = paper.width - 2 * paper.margin;
    this.bottom = paper.height - paper.margin - FOOTER_HEIGHT;
    this.pdf = new PDFDocument({
      autoFirstPage: false,
      bufferPages: true,
      font: FONTS.regular,
      lang: 'en',
      // A fixed date, so that the same figures always give the same bytes.
      info: { Title: title, Author: APP.name, CreationDate: new Date(edition.issuedOn) },
    });
    for (const [name, file] of Object.entries(FONTS)) this.pdf.registerFont(name, file);
  }

  get pageNumber(): number {
    return this.pageIndex + 1;
  }

  addPage(heading: PageHeading, title = heading.title): void {
    this.heading = heading;
    this.pdf.addPage({ size: [this.paper.width, this.paper.height], margin: 0 });
    this.pageIndex = this.pageTexts.push([]) - 1;
    this.drawMargins();
    this.paragraph(title, STYLES.title, 3);
    if (heading.subtitle) this.paragraph(heading.subtitle, STYLES.subtitle, 0);
    this.y += 9;
  }

  returnToPage(pageNumber: number): void {
    this.pageIndex = pageNumber - 1;
    this.pdf.switchToPage(this.pageIndex);
  }

  /** Turns the page unless this much still fits. Returns whether it did. */
  makeRoom(height: number): boolean {
    const full = this.y + height > this.bottom;
    if (full) this.addPage(this.heading, PAGE.continued(this.heading.title));
    return full;
  }

  paragraph(text: string, style: TextStyle, gapBelow: number): void {
    const height = this.measure(text, style, this.width);
    this.makeRoom(height);
    this.write(text, style, { x: this.left, y: this.y, width: this.width });
    this.y += height + gapBelow;
  }

  measure(text: string, style: TextStyle, width: number): number {
    return this.use(style).heightOfString(text, { width, lineGap: style.lineGap });
  }

  write(text: string, style: TextStyle, at: Omit<Box, 'height'>): void {
    this.pageTexts[this.pageIndex]?.push(text);
    this.draw(text, style, at);
  }

  frame({ x, y, width, height }: Box, fill?: string): void {
    const outline = this.pdf.lineWidth(0.5).rect(x, y, width, height);
    if (fill) outline.fillAndStroke(fill, INK.rule);
    else outline.stroke(INK.rule);
  }

  rule(y: number, x = this.left, width = this.width, color = INK.rule): void {
    this.pdf
      .lineWidth(0.5)
      .moveTo(x, y)
      .lineTo(x + width, y)
      .stroke(color);
  }

  async finish(): Promise<PdfContent> {
    const corner = { x: this.left, y: this.bottom + FOOTER_HEIGHT - 7, width: this.width };
    this.pageTexts.forEach((_, index) => {
      this.returnToPage(index + 1);
      this.draw(
        PAGE.number(this.pageNumber, this.pageTexts.length),
        { ...STYLES.margin, align: 'right' },
        corner,
      );
    });
    this.pdf.end();
    return {
      bytes: await buffer(this.pdf),
      pageSizes: this.pageTexts.map(() => [this.paper.width, this.paper.height]),
      pageTexts: this.pageTexts.map((texts) => texts.join(' ')),
      placements: this.placements,
    };
  }

  private use({ font = 'regular', size }: TextStyle) {
    return this.pdf.font(font).fontSize(size);
  }

  private draw(text: string, style: TextStyle, { x, y, width }: Omit<Box, 'height'>): void {
    const { color = INK.text, align, lineGap } = style;
    this.use(style).fillColor(color).text(text, x, y, { width, align, lineGap });
  }

  /** The running head and foot. They are on every page, so the search leaves them out. */
  private drawMargins(): void {
    const { edition, left: x, width } = this;
    const top = this.paper.margin - 8;
    this.draw(APP.name, { ...STYLES.margin, font: 'bold' }, { x, y: top, width });
    this.draw(
      `${authorityName(edition)} · ${edition.season}`,
      { ...STYLES.margin, align: 'right' },
      { x, y: top, width },
    );
    this.rule(top + 13);
    this.y = top + 23;

    if (edition.derivedFrom) {
      this.frame({ x, y: top + 13, width, height: 16 }, INK.head);
      this.draw(
        provisionalMark(edition.derivedFrom),
        { ...STYLES.head, size: 8 },
        { x, y: top + 16, width },
      );
      this.y += 14;
    }

    this.rule(this.bottom + 8);
    const source = PAGE.source(edition, this.heading.sourcePage ?? null);
    this.draw(
      `${source}\n${PAGE.disclaimer}`,
      { ...STYLES.margin, lineGap: 1.5 },
      { x, y: this.bottom + 13, width },
    );
  }
}
