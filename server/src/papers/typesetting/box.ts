/** Measured content that sits on a baseline. Lengths are in points. */
export interface Box {
  width: number;
  ascent: number;
  descent: number;
  drawAt(document: PDFKit.PDFDocument, x: number, baselineY: number): void;
}
