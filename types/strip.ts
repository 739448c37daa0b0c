import type { PageSettings } from './page';
import type { DitherStyle, Picture } from './picture';
import type { SourceType } from './print';
import type { Shape } from './shape';
import type { Alignment, PrintFont, StyledText } from './styledText';

export interface TextBlock extends StyledText {
  type: 'text';
}

/** One line of text that runs along the paper and fills its width. */
export interface BannerBlock {
  type: 'banner';
  text: string;
  font?: PrintFont;
  isBold?: boolean;
}

/** `dither` suits photos; `threshold` suits captured views and line art. */
export interface PictureBlock extends Picture {
  type: 'image';
  binarizationMode: 'dither' | 'threshold';
  ditherStyle?: DitherStyle;
  /** The picture keeps its aspect ratio and is as large as the margins and these limits allow. */
  maxWidth?: number;
  maxHeight?: number;
  /** Defaults to `center`. */
  align?: Alignment;
}

/** A photographed or captured page, cleaned up and laid out across all 384 dots. */
export interface PageBlock {
  type: 'image';
  binarizationMode: 'page';
  uri: string;
  pageSettings: PageSettings;
}

export type ImageBlock = PictureBlock | PageBlock;

/** Columns of wrapped text. A row is never split between jobs. */
export interface TableBlock {
  type: 'table';
  /** Relative column widths, one per column. */
  columnWeights: number[];
  rows: StyledText[][];
  /** Also pads the cells. */
  hasBorders?: boolean;
  minRowHeight?: number;
  /** Defaults to `middle` with borders and to `top` without. */
  verticalAlign?: 'top' | 'middle';
}

export type BarcodeFormat = 'qr' | 'code128' | 'ean13';

/** A centred code with its quiet zone and no caption. Check the value with `canEncodeBarcode`. */
export interface BarcodeBlock {
  type: 'barcode';
  format: BarcodeFormat;
  value: string;
  /** The bar height (default 96), or the preferred side of a QR code (default 288). */
  height?: number;
}

/** `solid` and `dotted` are 2 dots high; `tear` has scissors and is 32 dots high. */
export interface RuleBlock {
  type: 'rule';
  style: 'solid' | 'dotted' | 'tear';
}

export interface SpacerBlock {
  type: 'spacer';
  height: number;
}

/** Blocks that stay in one job whenever they fit in one. */
export interface GroupBlock {
  type: 'group';
  blocks: StripBlock[];
}

/** Shapes painted in order. The origin is the block's top, at the left margin. */
export interface DrawingBlock {
  type: 'drawing';
  height: number;
  shapes: Shape[];
  /** For drawings that contain pictures. Defaults to `none`. */
  ditherStyle?: DitherStyle;
}

export type StripBlock =
  | TextBlock
  | BannerBlock
  | ImageBlock
  | TableBlock
  | BarcodeBlock
  | RuleBlock
  | SpacerBlock
  | GroupBlock
  | DrawingBlock;

/** Serializable print content. Blocks stack with no gap, and every length is in dots. */
export interface StripDocument {
  blocks: StripBlock[];
  /** On all four sides. Defaults to `STRIP_MARGIN_DOTS`, which leaves `CONTENT_WIDTH_DOTS`. */
  margin?: number;
}

/** Each document becomes one job, or several when it is longer than 2,000 mm. */
export interface PrintRequest {
  title: string;
  sourceType: SourceType;
  documents: StripDocument[];
}
