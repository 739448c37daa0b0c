import { loadEditions, loadVolumes } from './content';
import { getLessonIdioms, getLessonTexts, resolveLessonSelection } from './lessons';

describe('resolveLessonSelection', () => {
  it('reaches every volume through an edition and a grade', () => {
    const volumes = loadEditions().flatMap(({ id, grades }) =>
      grades.flatMap((grade) => resolveLessonSelection(id, grade, {}).volumes),
    );

    expect(volumes.map(({ id }) => id).sort()).toEqual(
      loadVolumes()
        .map(({ id }) => id)
        .sort(),
    );
  });

  it('restores the stored lesson with its volume', () => {
    const { volume, lesson } = resolveLessonSelection('tongbian', 3, { 3: 'tongbian-3-2-02' });

    expect([volume.name, lesson.id]).toEqual(['三年级下册', 'tongbian-3-2-02']);
  });

  it('uses the nearest grade that the edition has', () => {
    expect(resolveLessonSelection('tongbian-previous', 9, {}).grade).toBe(6);
  });

  it('uses the first lesson when the stored one belongs to another edition', () => {
    const { lesson } = resolveLessonSelection('tongbian', 4, { 4: 'tongbian-previous-4-2-03' });

    expect(lesson.id).toBe('tongbian-4-1-01');
  });
});

it('resolves every text id of every lesson', () => {
  const lessons = loadVolumes().flatMap((volume) => volume.lessons);

  expect(lessons.flatMap(getLessonTexts).map(({ id }) => id)).toEqual(
    lessons.flatMap(({ textIds }) => textIds),
  );
});

it('finds the idioms among the words of a lesson', () => {
  const { lesson } = resolveLessonSelection('tongbian', 2, { 2: 'tongbian-2-1-19' });

  expect(getLessonIdioms(lesson).map(({ term }) => term)).toEqual(['坐井观天']);
});
