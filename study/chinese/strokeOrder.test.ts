import { loadVolumes } from './content';
import { loadStrokePaths } from './strokeOrder';

describe('loadStrokePaths', () => {
  it.each([
    ['一', 1],
    ['春', 9],
    ['赢', 17],
    ['𪩘', 0],
  ])('returns the strokes of %s (%i)', (character, expectedCount) => {
    expect(loadStrokePaths(character)).toHaveLength(expectedCount);
  });

  it('covers every writing character of every lesson', () => {
    const entries = loadVolumes()
      .flatMap(({ lessons }) => lessons)
      .flatMap(({ writingCharacters }) => writingCharacters);

    expect(entries.filter(([character]) => loadStrokePaths(character).length === 0)).toEqual([]);
  });
});
