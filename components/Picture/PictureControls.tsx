import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Chip from '@/components/ui/Chip';
import { useHasLargeText } from '@/components/ui/fontScale';
import HapticPressable from '@/components/ui/HapticPressable';
import IconButton from '@/components/ui/IconButton';
import SliderRow from '@/components/ui/SliderRow';
import { colors, layout, MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import { DEFAULT_PICTURE_STYLE, DITHER_STYLES, type PictureStyle } from '@/types/picture';

const TONE_FIELDS = ['brightness', 'contrast'] as const;

interface StyleProps {
  value: PictureStyle;
  onChange: (changes: Partial<PictureStyle>) => void;
}

interface Panel {
  label: string;
  content: ReactNode;
}

function DitherStylePanel({ value, onChange }: StyleProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('image.style')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {DITHER_STYLES.map((ditherStyle) => (
        <Chip
          key={ditherStyle}
          role="radio"
          label={t(`image.ditherStyles.${ditherStyle}`)}
          isSelected={ditherStyle === value.ditherStyle}
          onPress={() => onChange({ ditherStyle })}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

function TonePanel({ value: { tone }, onChange }: StyleProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[layout.row, styles.sliders]}>
      {TONE_FIELDS.map((field) => (
        <View key={field} style={layout.fill}>
          <SliderRow
            label={t(`image.${field}`)}
            value={Math.round(50 + 50 * tone[field])}
            valueText={hasLargeText ? '' : undefined}
            min={0}
            max={100}
            step={2}
            onChange={(percent) => onChange({ tone: { ...tone, [field]: percent / 50 - 1 } })}
          />
        </View>
      ))}
      <IconButton
        icon="auto-fix"
        label={t('image.autoTone')}
        isOutlined
        isDisabled={TONE_FIELDS.every((field) => tone[field] === 0)}
        onPress={() => onChange({ tone: DEFAULT_PICTURE_STYLE.tone })}
      />
    </View>
  );
}

/** Tabbed controls, compact enough for a footer so that the strip stays in view. */
export default function PictureControls({
  firstPanel,
  ...styleProps
}: StyleProps & { firstPanel?: Panel }) {
  const { t } = useTranslation();
  const [panelIndex, setPanelIndex] = useState(0);
  const panels: Panel[] = [
    ...(firstPanel ? [firstPanel] : []),
    { label: t('image.style'), content: <DitherStylePanel {...styleProps} /> },
    { label: t('image.adjust'), content: <TonePanel {...styleProps} /> },
  ];
  return (
    <>
      <View role="tablist" style={styles.tabs}>
        {panels.map(({ label }, index) => (
          <HapticPressable
            key={label}
            role="tab"
            aria-selected={index === panelIndex}
            onPress={() => setPanelIndex(index)}
            style={[styles.tab, index === panelIndex && styles.selectedTab]}
          >
            <AppText
              variant="label"
              color={index === panelIndex ? colors.successText : colors.secondaryText}
            >
              {label}
            </AppText>
          </HapticPressable>
        ))}
      </View>
      <View style={styles.panel}>{panels[panelIndex].content}</View>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginTop: -spacing.sm },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
  selectedTab: { borderColor: colors.success },
  panel: { minHeight: 64, justifyContent: 'center' },
  chips: { flexGrow: 1, alignItems: 'center', gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
  sliders: { gap: spacing.md },
});
