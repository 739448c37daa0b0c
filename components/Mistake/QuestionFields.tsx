import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FormGroup from '@/components/ui/FormGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Select from '@/components/ui/Select';
import { layout, spacing } from '@/components/ui/theme';
import { useCurriculumOptions } from '@/hooks/useCurriculumOptions';
import type { Subject } from '@/types/curriculum';
import { MISTAKE_REASONS, type MistakeReason } from '@/types/mistake';

import TagsField from './TagsField';

export interface QuestionFieldValues {
  subject: Subject | null;
  grade: number | null;
  tags: string[];
  reason: MistakeReason;
}

export type QuestionFieldChanges = {
  [Field in keyof QuestionFieldValues]?: NonNullable<QuestionFieldValues[Field]>;
};

interface QuestionFieldsProps {
  values: QuestionFieldValues;
  /** Receives only the field that the user changed. */
  onChange: (changes: QuestionFieldChanges) => void;
}

export default function QuestionFields({ values, onChange }: QuestionFieldsProps) {
  const { t } = useTranslation();
  const { gradeOptions, subjectOptions } = useCurriculumOptions();
  return (
    <View style={styles.fields}>
      <View style={layout.wrappingRow}>
        <Select
          label={t('common.subject')}
          options={subjectOptions}
          value={values.subject}
          onChange={(subject) => onChange({ subject })}
          isHighlighted={values.subject !== null}
          columnCount={3}
        />
        <Select
          label={t('common.grade')}
          options={gradeOptions}
          value={values.grade}
          onChange={(grade) => onChange({ grade })}
          isHighlighted={values.grade !== null}
          columnCount={3}
        />
      </View>
      <FormGroup label={t('mistakes.reason')}>
        <SegmentedControl
          label={t('mistakes.reason')}
          options={MISTAKE_REASONS.map((reason) => ({
            value: reason,
            label: t(`mistakes.reasons.${reason}`),
          }))}
          value={values.reason}
          onChange={(reason) => onChange({ reason })}
        />
      </FormGroup>
      <TagsField tags={values.tags} onChange={(tags) => onChange({ tags })} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
