import type { CropRect } from '@/types/photo';
import { clampNumber } from '@/utils/clampNumber';

/** A position or distance in fractions of the photo's width and height. */
export interface Point {
  x: number;
  y: number;
}

interface Span {
  start: number;
  length: number;
}

type Edge = 'start' | 'end' | null;

const MIN_CROP_LENGTH = 0.02;

// A worklet captures the functions that it calls when it is defined, so callees come first.

function findEdge({ start, length }: Span, position: number, tolerance: number): Edge {
  'worklet';
  // The middle third of a thin crop stays available for moving it.
  const innerTolerance = Math.min(tolerance, length / 3);
  if (position <= start + innerTolerance) return 'start';
  return position >= start + length - innerTolerance ? 'end' : null;
}

function containsPosition({ start, length }: Span, position: number, tolerance: number): boolean {
  'worklet';
  return position >= start - tolerance && position <= start + length + tolerance;
}

function resizeSpan({ start, length }: Span, edge: Edge, distance: number): Span {
  'worklet';
  if (edge === null) return { start, length };
  if (edge === 'end')
    return { start, length: clampNumber(length + distance, MIN_CROP_LENGTH, 1 - start) };
  const newStart = clampNumber(start + distance, 0, start + length - MIN_CROP_LENGTH);
  return { start: newStart, length: start + length - newStart };
}

function moveSpan({ start, length }: Span, distance: number): Span {
  'worklet';
  return { start: clampNumber(start + distance, 0, 1 - length), length };
}

function createSpan(from: number, to: number): Span {
  'worklet';
  const start = clampNumber(Math.min(from, to), 0, 1 - MIN_CROP_LENGTH);
  return { start, length: clampNumber(Math.max(from, to) - start, MIN_CROP_LENGTH, 1 - start) };
}

function joinSpans(horizontal: Span, vertical: Span): CropRect {
  'worklet';
  return {
    x: horizontal.start,
    y: vertical.start,
    width: horizontal.length,
    height: vertical.length,
  };
}

/**
 * Returns `crop` after a drag. A drag that starts within `tolerance` of an edge or corner resizes
 * it, one inside moves it, and one outside it, or inside an uncropped photo, draws a new crop.
 */
export function dragCrop(crop: CropRect, from: Point, to: Point, tolerance: Point): CropRect {
  'worklet';
  const horizontal = { start: crop.x, length: crop.width };
  const vertical = { start: crop.y, length: crop.height };
  const isOnCrop =
    containsPosition(horizontal, from.x, tolerance.x) &&
    containsPosition(vertical, from.y, tolerance.y);
  const horizontalEdge = findEdge(horizontal, from.x, tolerance.x);
  const verticalEdge = findEdge(vertical, from.y, tolerance.y);

  if (isOnCrop && (horizontalEdge !== null || verticalEdge !== null)) {
    return joinSpans(
      resizeSpan(horizontal, horizontalEdge, to.x - from.x),
      resizeSpan(vertical, verticalEdge, to.y - from.y),
    );
  }
  if (isOnCrop && crop.width * crop.height < 1) {
    return joinSpans(moveSpan(horizontal, to.x - from.x), moveSpan(vertical, to.y - from.y));
  }
  return joinSpans(createSpan(from.x, to.x), createSpan(from.y, to.y));
}
