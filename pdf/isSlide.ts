const SLIDE_ASPECT_RATIOS = [4 / 3, 16 / 10, 16 / 9];
/** Excludes landscape Letter paper (1.29) and Legal paper (1.65). */
const TOLERANCE = 0.02;

/** Tells a presentation's page from a sheet of paper by its width divided by its height. */
export function isSlide(aspectRatio: number): boolean {
  return SLIDE_ASPECT_RATIOS.some((slideRatio) => Math.abs(aspectRatio - slideRatio) < TOLERANCE);
}
