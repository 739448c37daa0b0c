import type { Picture } from './picture';
import type { StyledText } from './styledText';

/** `halftone` blackens one dot in four; `lightHalftone` one in eight. */
export type Ink = 'black' | 'white' | 'halftone' | 'lightHalftone';

/** A shape with neither `fill` nor `strokeWidth` is outlined in black, 2 dots thick. */
export interface ShapeStyle {
  fill?: Ink;
  /** Centred on the outline. An even width on whole coordinates prints exactly. */
  strokeWidth?: number;
  strokeInk?: Ink;
  /** Dash length and gap length. */
  dash?: [number, number];
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface LineShape extends ShapeStyle {
  type: 'line';
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

export interface RectShape extends ShapeStyle, Box {
  type: 'rect';
  cornerRadius?: number;
}

export interface CircleShape extends ShapeStyle {
  type: 'circle';
  centerX: number;
  centerY: number;
  radius: number;
}

/** The six values of SVG's `matrix(a, b, c, d, e, f)`. */
export type AffineMatrix = [number, number, number, number, number, number];

export interface PathShape extends ShapeStyle {
  type: 'path';
  /** SVG path data. */
  data: string;
  /** Moves the geometry only: `strokeWidth` and `dash` stay in dots. */
  transform?: AffineMatrix;
}

/** Text that shrinks from `size` until it fits its box, in which it is centred vertically. */
export interface TextShape extends StyledText, Box {
  type: 'text';
  /** By default a line breaks only at "\n". */
  isWrapped?: boolean;
  /** Turns the text 90° clockwise within the box, so that it runs along the paper. */
  isSideways?: boolean;
  /** `outline` and the halftones give characters to trace. */
  ink?: Ink | 'outline';
}

/** A picture stretched to its box. */
export interface PictureShape extends Picture, Box {
  type: 'picture';
}

export type Shape = LineShape | RectShape | CircleShape | PathShape | TextShape | PictureShape;
