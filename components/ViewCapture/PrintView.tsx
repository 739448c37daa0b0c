import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import Icon from '@/components/ui/Icon';
import type { ViewNode } from '@/types/view';

import PrintText from './PrintText';

/** Renders `node` at one point per dot. Mount it after `useViewFonts` has returned true. */
export default function PrintView({ node }: { node: ViewNode }) {
  switch (node.type) {
    case 'box':
      return (
        <View style={node.style}>
          {node.children.map((child, index) => (
            <PrintView key={index} node={child} />
          ))}
        </View>
      );
    case 'text':
      return <PrintText node={node} />;
    case 'icon':
      return <Icon name={node.name} size={node.size} color={node.isInverted ? 'white' : 'black'} />;
    case 'path':
      return (
        <View style={node.style}>
          <Svg width={node.width} height={node.height}>
            <Path
              d={node.data}
              fill={node.fill ?? 'none'}
              stroke={node.strokeWidth ? 'black' : 'none'}
              strokeWidth={node.strokeWidth}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      );
  }
}
