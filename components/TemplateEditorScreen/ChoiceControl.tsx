import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import TemplateThumbnail from '@/components/Template/TemplateThumbnail';
import FormGroup from '@/components/ui/FormGroup';
import HapticPressable from '@/components/ui/HapticPressable';
import Icon, { type IconName } from '@/components/ui/Icon';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { colors, MIN_TOUCH_SIZE, radii } from '@/components/ui/theme';
import { MOTIFS } from '@/templates/ornaments';
import type { OptionName, TemplateKind } from '@/types/template';

import type { ControlProps } from './ControlProps';

const MOTIF_ICONS: Partial<Record<OptionName, IconName>> = MOTIFS;

/** Shows designs as thumbnails, motifs as icons, and any other choice as segments. */
export default function ChoiceControl({
  kind,
  field,
  label,
  value,
  onChange,
}: ControlProps<'choice'> & { kind: TemplateKind }) {
  const { t } = useTranslation();
  const selectedOption = field.parseValue(value);
  const options = field.options.map((option) => ({
    value: option,
    label: t(`templates.options.${option}`),
  }));

  if (field.key !== 'design' && field.key !== 'motif') {
    return (
      <FormGroup label={label}>
        <SegmentedControl
          label={label}
          options={options}
          value={selectedOption}
          onChange={onChange}
        />
      </FormGroup>
    );
  }
  return (
    <FormGroup label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === selectedOption;
          const icon = field.key === 'motif' ? MOTIF_ICONS[option.value] : undefined;
          return (
            <HapticPressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                icon ? styles.motif : styles.design,
                isSelected && styles.selected,
              ]}
            >
              {icon ? (
                <Icon
                  name={icon}
                  size={24}
                  color={isSelected ? colors.successText : colors.bodyText}
                />
              ) : (
                <TemplateThumbnail
                  kind={kind}
                  design={option.value}
                  height={76}
                  tone={isSelected ? 'green' : 'gray'}
                />
              )}
            </HapticPressable>
          );
        })}
      </View>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  option: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.button },
  design: { width: '33.3%' },
  motif: {
    width: '16.6%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderColor: colors.success, backgroundColor: colors.successSurface },
});
