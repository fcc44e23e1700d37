import { hitOn, indexPages, searchPages } from '@/src/domain/search';

const index = indexPages([
  'Dégivrage de l’aile',
  'Below −25 °C (a.b)',
  'ﬁnal ½ mile to the DÉGIVRAGE pad',
]);

test.each([
  ['degivrage', [1, 3]],
  ['-25', [2]],
  ["L'AILE", [1]],
  ['  below   -25 ', [2]],
  ['(a.', [2]],
  ['.*', []],
  ['', []],
])('"%s" is found on pages %j', (query, expectedPages) => {
  expect(searchPages(index, query)).toEqual(expectedPages);
});

test('a snippet quotes the original text after characters that expand when normalized', () => {
  expect(hitOn(index, 3, 'degivrage')).toMatchObject({ match: 'DÉGIVRAGE', after: ' pad' });
});
