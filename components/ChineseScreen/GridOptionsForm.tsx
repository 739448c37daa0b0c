import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '@/components/ui/Chip';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Stepper from '@/components/ui/Stepper';
import { layout } from '@/components/ui/theme';
import {
  MAX_CHARACTER_COPY_COUNT,
  type GridPracticeOptions,
} from '@/stripBuilders/study/buildGridPracticeStrip';
import { GRID_TYPES } from '@/stripBuilders/study/characterGrid';

interface GridOptionsFormProps {
  options: GridPracticeOptions;
  onChange: (changes: Partial<GridPracticeOptions>) => void;
}

export default function GridOptionsForm({ options, onChange }: GridOptionsFormProps) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('chinese.grid.type')}
        options={GRID_TYPES.map((value) => ({ value, label: t(`chinese.grid.types.${value}`) }))}
        value={options.gridType}
        onChange={(gridType) => onChange({ gridType })}
        columnCount={2}
      />
      <Stepper
        label={t('chinese.grid.copyCount')}
        value={options.copyCount}
        min={1}
        max={MAX_CHARACTER_COPY_COUNT}
        onChange={(copyCount) => onChange({ copyCount })}
      />
      <Stepper
        label={t('chinese.grid.tracingCount')}
        value={Math.min(options.tracingCount, options.copyCount)}
        min={0}
        max={options.copyCount}
        onChange={(tracingCount) => onChange({ tracingCount })}
      />
      <View style={layout.row}>
        <Chip
          label={t('chinese.grid.pinyin')}
          isSelected={options.showsPinyin}
          onPress={() => onChange({ showsPinyin: !options.showsPinyin })}
          style={layout.fill}
        />
        <Chip
          label={t('chinese.grid.strokeOrder')}
          isSelected={options.showsStrokeOrder}
          onPress={() => onChange({ showsStrokeOrder: !options.showsStrokeOrder })}
          style={layout.fill}
        />
      </View>
    </>
  );
}
