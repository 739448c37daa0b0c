import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import GradeSelect from '@/components/Study/GradeSelect';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import FormRow from '@/components/ui/FormRow';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Select from '@/components/ui/Select';
import Stepper from '@/components/ui/Stepper';
import SwitchRow from '@/components/ui/SwitchRow';
import { layout, spacing } from '@/components/ui/theme';
import {
  MAX_PROBLEM_COUNT,
  MAX_VALUES,
  MIN_PROBLEM_COUNT,
  OPERATIONS,
  PROBLEM_FORMS,
  REGROUPING_MODES,
  supportsNegativeResults,
  supportsRegrouping,
  type DrillSettings,
} from '@/study/arithmetic/drillSettings';
import { toggleItem } from '@/utils/toggleItem';

const OPERATION_ICONS = {
  addition: 'plus',
  subtraction: 'minus',
  multiplication: 'close',
  division: 'division',
} as const;

interface DrillFormProps {
  settings: DrillSettings;
  onChange: (changes: Partial<DrillSettings>) => void;
}

export default function DrillForm({ settings, onChange }: DrillFormProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <GradeSelect />
        </View>
        <View style={layout.fill}>
          <Select
            label={t('arithmetic.range')}
            options={MAX_VALUES.map((value) => ({
              value,
              label: t('arithmetic.rangeName', { maxValue: value }),
            }))}
            value={settings.maxValue}
            onChange={(maxValue) => onChange({ maxValue })}
          />
        </View>
      </View>
      <View style={styles.operations}>
        {OPERATIONS.map((operation) => (
          <Chip
            key={operation}
            label=""
            trailingIcon={OPERATION_ICONS[operation]}
            accessibilityLabel={t(`arithmetic.operations.${operation}`)}
            isSelected={settings.operations.includes(operation)}
            onPress={() => onChange({ operations: toggleItem(settings.operations, operation) })}
            style={styles.operation}
          />
        ))}
      </View>
      <SegmentedControl
        label={t('arithmetic.form')}
        options={PROBLEM_FORMS.map((value) => ({ value, label: t(`arithmetic.forms.${value}`) }))}
        value={settings.form}
        onChange={(form) => onChange({ form })}
      />
      <Stepper
        label={t('arithmetic.problemCount')}
        value={settings.problemCount}
        min={MIN_PROBLEM_COUNT}
        max={MAX_PROBLEM_COUNT}
        step={10}
        onChange={(problemCount) => onChange({ problemCount })}
      />
      {supportsRegrouping(settings) && (
        <FormRow label={t('arithmetic.regrouping')}>
          <Select
            label={t('arithmetic.regrouping')}
            options={REGROUPING_MODES.map((value) => ({
              value,
              label: t(`arithmetic.regroupingModes.${value}`),
            }))}
            value={settings.regroupingMode}
            onChange={(regroupingMode) => onChange({ regroupingMode })}
          />
        </FormRow>
      )}
      {supportsNegativeResults(settings) && (
        <SwitchRow
          label={t('arithmetic.negativeResults')}
          value={settings.allowsNegativeResults}
          onChange={(allowsNegativeResults) => onChange({ allowsNegativeResults })}
        />
      )}
      <SwitchRow
        label={t('study.answers')}
        description={t('study.answersHint')}
        value={settings.includesAnswers}
        onChange={(includesAnswers) => onChange({ includesAnswers })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  operations: { flexDirection: 'row', gap: spacing.sm },
  operation: { flex: 1, gap: 0 },
});
