import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ViewStyle } from 'react-native';

import type { StripBlock } from './strip';
import type { Alignment, PrintFont } from './styledText';

/** A flexbox container. Of the colours, only black and white print as they look. */
export interface BoxNode {
  type: 'box';
  style: ViewStyle;
  children: ViewNode[];
}

export interface TextNode {
  type: 'text';
  text: string;
  /** Defaults to `sans`. */
  font?: PrintFont;
  /** Defaults to 24. */
  size?: number;
  /** A multiple of `size`. Defaults to 1.35. */
  lineHeight?: number;
  align?: Alignment;
  isBold?: boolean;
  /** White and bold, for use inside a black box. */
  isInverted?: boolean;
  style?: ViewStyle;
}

export interface IconNode {
  type: 'icon';
  name: keyof typeof MaterialCommunityIcons.glyphMap;
  size: number;
  isInverted?: boolean;
}

export interface PathNode {
  type: 'path';
  /** SVG path data. Anything outside `width` and `height` is clipped. */
  data: string;
  width: number;
  height: number;
  fill?: 'black' | 'white';
  /** The width of a black outline. Defaults to none. */
  strokeWidth?: number;
  style?: ViewStyle;
}

/** The serializable description of a React Native view. Every length is in dots. */
export type ViewNode = BoxNode | TextNode | IconNode | PathNode;

/** A view that is laid out `CONTENT_WIDTH_DOTS` wide and captured. It must fit in one job. */
export interface ViewBlock {
  type: 'view';
  node: ViewNode;
}

export type CapturableBlock = StripBlock | ViewBlock;
