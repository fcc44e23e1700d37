export interface SearchHit {
  page: number;
  /** The first match on the page, with the text around it. */
  before: string;
  match: string;
  after: string;
}

export interface IndexedPage {
  text: string;
  folded: string;
}

const SNIPPET_MARGIN = 48;

/** Drops case and accents, and makes every dash a hyphen. */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2044/g, '/')
    .replace(/\u2019/g, "'");

export const indexPages = (texts: readonly string[]): IndexedPage[] =>
  texts.map((text) => ({ text, folded: fold(text) }));

/** Folding changes lengths (é, ½, ﬁ), so a place in the folded text is traced back by bisection. */
function unfoldedOffset(text: string, foldedOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(text.slice(0, middle)).length <= foldedOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

const needleOf = (query: string) => fold(query).trim().replace(/\s+/g, ' ');

/** The numbers of the pages that hold the query. */
export function searchPages(index: readonly IndexedPage[], query: string): number[] {
  const needle = needleOf(query);
  if (needle === '') return [];
  return index.flatMap(({ folded }, at) => (folded.includes(needle) ? at + 1 : []));
}

/** Apart from the search, so that only the hits in view pay for a snippet. */
export function hitOn(index: readonly IndexedPage[], page: number, query: string): SearchHit {
  const { text = '', folded = '' } = index[page - 1] ?? {};
  const needle = needleOf(query);
  const found = folded.indexOf(needle);
  const start = unfoldedOffset(text, found);
  const end = unfoldedOffset(text, found + needle.length);
  const before = text.slice(Math.max(0, start - SNIPPET_MARGIN), start);
  const after = text.slice(end, end + SNIPPET_MARGIN);
  return {
    page,
    before: start > SNIPPET_MARGIN ? before.replace(/^\S*/, '…') : before,
    match: text.slice(start, end),
    after: end + SNIPPET_MARGIN < text.length ? after.replace(/\S*$/, '…') : after,
  };
}
