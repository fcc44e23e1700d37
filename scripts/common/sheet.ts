import Papa from 'papaparse';
import { InputError } from './command';
import { readText } from './files';

export interface SheetRow {
  /** In the file, from 1. */
  line: number;
  cells: string[];
}

export interface Sheet {
  header: SheetRow;
  /** For each header cell, the known column that it names. */
  columns: (string | undefined)[];
  rows: SheetRow[];
}

const DELIMITERS = [',', ';', '\t'];
const LINES_ABOVE_HEADER = 200;

const simplify = (text: string) => text.toLowerCase().replace(/[\s_\-–"'’°]/g, '');

/** Finds which of the names a cell means, whatever its case, spaces and dashes. */
export function createNameMatcher<T extends string>(names: readonly T[]) {
  const bySimpleName = new Map(names.map((name) => [simplify(name), name]));
  const byExactName = new Map<string, T>(names.map((name) => [name, name]));
  return (text: string) => byExactName.get(text) ?? bySimpleName.get(simplify(text));
}

/** The number of lines that a row occupies: a quoted cell can contain line breaks. */
function countLines(cells: string[]): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell.includes('\n')) lineCount += cell.split('\n').length - 1;
  }
  return lineCount;
}

/** Reads a CSV file as spreadsheets save it. Empty rows and any title above the header are left out. */
export function readSheet(file: string, knownColumns: readonly string[]): Sheet {
  const findColumn = createNameMatcher(knownColumns);
  const lines = readText(file).split(/\r\n?|\n/);

  // The line with the most column names, since a title can hold one too.
  const scores = lines
    .slice(0, LINES_ABOVE_HEADER)
    .map((line) => line.split(/[,;\t]/).filter(findColumn).length);
  const headerAt = scores.indexOf(Math.max(1, ...scores));
  if (headerAt < 0) {
    throw new InputError(
      `not a CSV file with a header row naming any of: ${knownColumns.join(', ')}`,
    );
  }

  const { delimiter } = Papa.parse(lines[headerAt] ?? '', { delimitersToGuess: DELIMITERS }).meta;
  const { data, errors } = Papa.parse<string[]>(lines.slice(headerAt).join('\n'), { delimiter });
  let nextLine = headerAt + 1;
  const numbered = data.map((cells) => {
    const line = nextLine;
    nextLine += countLines(cells);
    return { line, cells };
  });
  if (errors[0]) {
    const line = numbered[errors[0].row ?? 0]?.line ?? headerAt + 1;
    throw new InputError(`a quotation mark on line ${line} is out of place or never closed`);
  }

  const [header = { line: 1, cells: [] }, ...rows] = numbered;
  const columns = header.cells.map(findColumn);
  const repeated = columns.find((column, at) => column && columns.indexOf(column) !== at);
  if (repeated)
    throw new InputError(`the header on line ${header.line} has two ${repeated} columns`);
  return { header, columns, rows: rows.filter(({ cells }) => cells.some((cell) => cell.trim())) };
}

/** The filled cells beyond the header: the usual sign of a decimal comma in a comma-separated file. */
export const surplusCells = ({ header }: Sheet, { cells }: SheetRow) =>
  cells.slice(header.cells.length).filter((cell) => cell.trim());
