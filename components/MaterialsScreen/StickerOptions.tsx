import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/Card';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Stepper from '@/components/ui/Stepper';
import type { StickerGrid } from '@/stripBuilders/buildMaterialStrip';

const MAX_ROW_COUNT = 10;

interface StickerOptionsProps {
  grid: StickerGrid;
  onChange: (changes: Partial<StickerGrid>) => void;
}

export default function StickerOptions({ grid, onChange }: StickerOptionsProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <SegmentedControl
        label={t('materials.stickers.size')}
        options={[
          { value: 4, label: t('materials.stickers.sizes.small') },
          { value: 2, label: t('materials.stickers.sizes.medium') },
          { value: 1, label: t('materials.stickers.sizes.large') },
        ]}
        value={grid.columnCount}
        onChange={(columnCount) => onChange({ columnCount })}
      />
      <Stepper
        label={t('materials.stickers.rows')}
        value={grid.rowCount}
        min={1}
        max={MAX_ROW_COUNT}
        onChange={(rowCount) => onChange({ rowCount })}
      />
    </Card>
  );
}
