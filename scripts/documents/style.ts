import path from 'node:path';
import { ROOT } from '../common/paths';

export const FONTS = {
  regular: path.join(ROOT, 'assets/fonts/Inter-Regular.ttf'),
  bold: path.join(ROOT, 'assets/fonts/Inter-SemiBold.ttf'),
};

export const INK = {
  text: '#0b1220',
  muted: '#4a586c',
  rule: '#748196',
  head: '#e4eaf2',
  blank: '#f4f7fb',
};

export interface TextStyle {
  size: number;
  font?: keyof typeof FONTS;
  color?: string;
  align?: 'left' | 'center' | 'right';
  lineGap?: number;
}

export const STYLES = {
  title: { size: 15, font: 'bold' },
  subtitle: { size: 9, color: INK.muted },
  topic: { size: 11, font: 'bold' },
  body: { size: 10.5, lineGap: 2 },
  footnote: { size: 8, lineGap: 1 },
  margin: { size: 7, color: INK.muted },
  head: { size: 7.5, font: 'bold', align: 'center' },
  label: { size: 8, align: 'center' },
  figure: { size: 9, align: 'center' },
  blank: { size: 6.5, color: INK.muted, align: 'center' },
} satisfies Record<string, TextStyle>;

/** In points. Prose gets a half-letter page, which a phone shows whole at a readable size. */
export const PAPER = {
  wide: { width: 792, height: 612, margin: 36 },
  narrow: { width: 396, height: 612, margin: 26 },
};

export type Paper = typeof PAPER.wide;
