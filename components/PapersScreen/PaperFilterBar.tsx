import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Option } from '@/components/ui/SegmentedControl';
import Select from '@/components/ui/Select';
import { layout, spacing } from '@/components/ui/theme';
import { useCurriculumOptions } from '@/hooks/useCurriculumOptions';

import type { PaperFilter } from './usePaperList';

const TERMS = ['1', '2'] as const;
const PAPER_TYPES = ['unit', 'midterm', 'final'] as const;

interface PaperFilterBarProps {
  filter: PaperFilter;
  onChange: (changes: PaperFilter) => void;
}

export default function PaperFilterBar({ filter, onChange }: PaperFilterBarProps) {
  const { t } = useTranslation();
  const { gradeOptions, subjectOptions } = useCurriculumOptions();
  const termOptions = TERMS.map((value) => ({ value, label: t(`papers.terms.term${value}`) }));
  const typeOptions = PAPER_TYPES.map((value) => ({ value, label: t(`papers.types.${value}`) }));

  function renderSelect<Field extends keyof PaperFilter>(
    field: Field,
    label: string,
    options: Option<PaperFilter[Field]>[],
    columnCount?: number,
  ) {
    const value = filter[field];
    return (
      <Select
        label={label}
        options={[{ value: undefined, label: t('papers.all') }, ...options]}
        value={value}
        chipLabel={value === undefined ? label : undefined}
        isHighlighted={value !== undefined}
        columnCount={columnCount}
        onChange={(selectedValue) => onChange({ [field]: selectedValue })}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={[layout.row, styles.content]}
    >
      {renderSelect('grade', t('common.grade'), gradeOptions, 3)}
      {renderSelect('subject', t('common.subject'), subjectOptions, 2)}
      {renderSelect('term', t('papers.term'), termOptions)}
      {renderSelect('type', t('papers.type'), typeOptions)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
