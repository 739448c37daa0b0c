/** An upright image file and its size in pixels. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** A photo in the document directory, whose URI is not stable between launches. */
export interface StoredPhoto extends Omit<Photo, 'uri'> {
  path: string;
}

/** A rectangle in fractions (0 to 1) of an image's width and height. */
export interface CropRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const FULL_CROP: CropRect = { x: 0, y: 0, width: 1, height: 1 };
