import Papa from 'papaparse';

// Text that a spreadsheet would run. A plain number such as -5 is not.
const FORMULA = /^(?!\s*[-+]?\d+(?:[.,]\d+)?\s*$)(?:\s*[-+=@]|[\t\r])/;

/** Comma-separated lines, each ended, in which text stays text. */
export const toCsv = (rows: readonly (readonly (string | number)[])[]) =>
  rows.length === 0
    ? ''
    : `${Papa.unparse([...rows], { escapeFormulae: FORMULA, newline: '\n' })}\n`;
