/** An upright image file and its size in pixels. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** A rectangle in fractions (0 to 1) of an image's width and height. */
export interface CropRect {
  x: number;
  y: number;
  width: number;
  height: number;
}
