import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FontPicker from '@/components/FontPicker';
import Chip from '@/components/ui/Chip';
import IconButton from '@/components/ui/IconButton';
import SliderRow from '@/components/ui/SliderRow';
import { layout } from '@/components/ui/theme';
import type { TextMode } from '@/stripBuilders/buildTextStrip';
import type { Alignment } from '@/types/styledText';
import { DOTS_PER_MM } from '@/utils/stripGeometry';

import type { TextDraft } from './textDraft';

const NEXT_ALIGNMENTS: Record<Alignment, Alignment> = {
  left: 'center',
  center: 'right',
  right: 'left',
};

const SIZE_SLIDERS = {
  normal: { field: 'normalSize', range: { min: 20, max: 96, step: 4 } },
  vertical: { field: 'verticalSize', range: { min: 24, max: 296, step: 8 } },
} as const;

interface TextStyleControlsProps {
  mode: TextMode;
  draft: TextDraft;
  onChange: (changes: Partial<TextDraft>) => void;
}

export default function TextStyleControls({ mode, draft, onChange }: TextStyleControlsProps) {
  const { t } = useTranslation();
  const [clearedText, setClearedText] = useState('');
  const canUndoClear = draft.text === '' && clearedText !== '';
  const slider = mode === 'normal' || mode === 'vertical' ? SIZE_SLIDERS[mode] : null;

  function handleClearOrUndo() {
    onChange({ text: canUndoClear ? clearedText : '' });
    setClearedText(draft.text);
  }

  return (
    <>
      <View style={layout.wrappingRow}>
        <FontPicker value={draft.font} onChange={(font) => onChange({ font })} />
        <Chip
          label={t('textPrint.bold')}
          isSelected={draft.isBold}
          onPress={() => onChange({ isBold: !draft.isBold })}
        />
        {(mode === 'normal' || mode === 'small') && (
          <IconButton
            icon={`format-align-${draft.align}`}
            label={t(`textPrint.alignments.${draft.align}`)}
            isOutlined
            onPress={() => onChange({ align: NEXT_ALIGNMENTS[draft.align] })}
          />
        )}
        <View style={layout.fill} />
        <IconButton
          icon={canUndoClear ? 'undo' : 'backspace-outline'}
          label={t(canUndoClear ? 'common.undo' : 'common.clear')}
          isOutlined
          isDisabled={draft.text === '' && !canUndoClear}
          onPress={handleClearOrUndo}
        />
      </View>
      {slider && (
        <SliderRow
          key={slider.field}
          label={t('textPrint.size')}
          {...slider.range}
          value={draft[slider.field]}
          valueText={t('common.lengthMm', { lengthMm: draft[slider.field] / DOTS_PER_MM })}
          onChange={(size) => onChange({ [slider.field]: size })}
        />
      )}
    </>
  );
}
