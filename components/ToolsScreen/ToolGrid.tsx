import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { useHasLargeText } from '@/components/ui/fontScale';
import HapticPressable from '@/components/ui/HapticPressable';
import IconTile from '@/components/ui/IconTile';
import { colors, spacing } from '@/components/ui/theme';

import type { Tool } from './toolCatalog';

interface ToolGridProps {
  title: string;
  tools: Tool[];
  onOpenTool: (tool: Tool) => void;
}

export default function ToolGrid({ title, tools, onOpenTool }: ToolGridProps) {
  const { t } = useTranslation();
  const tileWidth = useHasLargeText() ? '33%' : '25%';
  return (
    <Card role="group" aria-label={title}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <View style={styles.grid}>
        {tools.map((tool) => (
          <HapticPressable
            key={tool.id}
            aria-label={t(`tools.names.${tool.id}`)}
            onPress={() => onOpenTool(tool)}
            style={[styles.tile, { width: tileWidth }]}
          >
            <IconTile icon={tool.icon} tone={tool.tone} size={46} />
            <AppText variant="caption" color={colors.bodyText} isCentered style={styles.name}>
              {t(`tools.names.${tool.id}`)}
            </AppText>
          </HapticPressable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  tile: { alignItems: 'center', gap: spacing.xs },
  name: { fontWeight: '500' },
});
