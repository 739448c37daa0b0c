import { writeCell } from './listRows';

test('pasted lines become rows after the edited one', () => {
  const rows = writeCell([[''], ['z']], { rowIndex: 0, columnIndex: 0, columnCount: 1 }, 'a\r\nb');

  expect(rows).toEqual([['a'], ['b'], ['z']]);
});

test('cells pasted from a spreadsheet start at the edited column', () => {
  const rows = writeCell([['x']], { rowIndex: 0, columnIndex: 1, columnCount: 3 }, 'a\tb\nc\td');

  expect(rows).toEqual([
    ['x', 'a', 'b'],
    ['', 'c', 'd'],
  ]);
});

test('pasted cells beyond the last column are joined into it', () => {
  const rows = writeCell([['']], { rowIndex: 0, columnIndex: 0, columnCount: 2 }, 'a\tb\tc');

  expect(rows).toEqual([['a', 'b c']]);
});

test('an edit keeps the cells of hidden columns', () => {
  const rows = writeCell([['a', 'b', 'c']], { rowIndex: 0, columnIndex: 1, columnCount: 2 }, 'B');

  expect(rows).toEqual([['a', 'B', 'c']]);
});
