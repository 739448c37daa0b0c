import {
  loadClassicalTexts,
  loadEditions,
  loadIdioms,
  loadVolumes,
  type ClassicalText,
  type Edition,
  type Idiom,
  type Lesson,
  type Volume,
} from './content';

export interface LessonSelection {
  edition: Edition;
  grade: number;
  /** The volumes of `edition` for `grade`, in term order. */
  volumes: Volume[];
  volume: Volume;
  lesson: Lesson;
}

function findNearestGrade(grades: number[], preferredGrade: number): number {
  return grades.reduce((nearest, grade) =>
    Math.abs(grade - preferredGrade) < Math.abs(nearest - preferredGrade) ? grade : nearest,
  );
}

/**
 * Resolves stored choices to a lesson that exists. The fallbacks are the first edition, the
 * edition's nearest grade and that grade's first lesson.
 */
export function resolveLessonSelection(
  editionId: string | null,
  preferredGrade: number,
  lessonIdByGrade: Partial<Record<number, string>>,
): LessonSelection {
  const editions = loadEditions();
  const edition = editions.find(({ id }) => id === editionId) ?? editions[0];
  const grade = findNearestGrade(edition.grades, preferredGrade);
  const volumes = loadVolumes()
    .filter((volume) => volume.editionId === edition.id && volume.grade === grade)
    .sort((first, second) => first.term - second.term);
  const candidates = volumes.flatMap((volume) =>
    volume.lessons.map((lesson) => ({ volume, lesson })),
  );
  const match = candidates.find(({ lesson }) => lesson.id === lessonIdByGrade[grade]);
  return { edition, grade, volumes, ...(match ?? candidates[0]) };
}

export function formatLessonTitle({ number, title }: Lesson): string {
  return number === null ? title : `${number} ${title}`;
}

export function formatAttribution({ dynasty, author }: ClassicalText): string {
  return `[${dynasty}] ${author}`;
}

export function getLessonTexts(lesson: Lesson): ClassicalText[] {
  return lesson.textIds.flatMap((textId) => loadClassicalTexts().filter(({ id }) => id === textId));
}

export function getLessonIdioms(lesson: Lesson): Idiom[] {
  const words = new Set(lesson.words.map(([text]) => text));
  return loadIdioms().filter(({ term }) => words.has(term));
}
