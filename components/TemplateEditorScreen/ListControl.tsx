import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTemplateContext } from '@/components/Template/useTemplateContext';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import FormGroup from '@/components/ui/FormGroup';
import IconButton from '@/components/ui/IconButton';
import { colors, layout, MIN_TOUCH_SIZE, radii, spacing, typography } from '@/components/ui/theme';
import { parseRows, resizeRow, serializeRows, writeCell } from '@/templates/listRows';
import type { FieldValues } from '@/types/template';
import { showToast } from '@/utils/toast';

import type { ControlProps } from './ControlProps';

const MAX_WIDE_COLUMN_COUNT = 3;

interface ListControlProps extends ControlProps<'list'> {
  values: FieldValues;
  /** Its first cell is the placeholder of the first input. */
  placeholder?: string;
}

/** Rows of inputs. Return moves to the next input, and pasted lines become rows. */
export default function ListControl({
  field,
  label,
  value,
  values,
  placeholder = '',
  onChange,
}: ListControlProps) {
  const { t } = useTranslation();
  const context = useTemplateContext();
  const inputsRef = useRef(new Map<number, TextInput | null>());
  const [addedRowIndex, setAddedRowIndex] = useState<number>();
  const columnLabels = field.getColumnLabels?.(context, values) ?? [label];
  const columnCount = columnLabels.length;
  const rows = parseRows(value);
  const canAddRow = rows.length < field.maxRowCount;

  function handleAddRow() {
    setAddedRowIndex(rows.length);
    onChange(serializeRows([...rows, []]));
  }

  function handleChangeCell(rowIndex: number, columnIndex: number, text: string) {
    const nextRows = writeCell(rows, { rowIndex, columnIndex, columnCount }, text);
    if (nextRows.length <= field.maxRowCount) onChange(serializeRows(nextRows));
    else showToast('error', t('templates.errors.tooManyRows', { limit: field.maxRowCount }));
  }

  function handleSubmitCell(inputIndex: number) {
    const nextInput = inputsRef.current.get(inputIndex + 1);
    if (nextInput) nextInput.focus();
    else if (canAddRow) handleAddRow();
  }

  function renderCell(text: string, rowIndex: number, columnIndex: number) {
    const inputIndex = rowIndex * columnCount + columnIndex;
    return (
      <TextInput
        key={columnIndex}
        ref={(input) => {
          inputsRef.current.set(inputIndex, input);
        }}
        aria-label={t('templates.rowLabel', {
          label: columnLabels[columnIndex],
          rowNumber: rowIndex + 1,
        })}
        value={text}
        placeholder={
          inputIndex === 0 && columnCount <= 2 ? parseRows(placeholder)[0][0] : undefined
        }
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.success}
        autoFocus={rowIndex === addedRowIndex && columnIndex === 0}
        multiline
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(nextText) => handleChangeCell(rowIndex, columnIndex, nextText)}
        onSubmitEditing={() => handleSubmitCell(inputIndex)}
        style={[styles.input, columnCount > MAX_WIDE_COLUMN_COUNT && styles.narrowInput]}
      />
    );
  }

  return (
    <FormGroup label={label}>
      {columnCount > 1 && (
        <View aria-hidden style={[styles.row, styles.header]}>
          {columnLabels.map((columnLabel) => (
            <AppText key={columnLabel} variant="caption" isCentered style={layout.fill}>
              {columnLabel}
            </AppText>
          ))}
        </View>
      )}
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {resizeRow(cells, columnCount).map((text, columnIndex) =>
            renderCell(text, rowIndex, columnIndex),
          )}
          <IconButton
            icon="minus-circle-outline"
            label={t('templates.removeRow', { rowNumber: rowIndex + 1 })}
            color={colors.secondaryText}
            isDisabled={value === ''}
            onPress={() => onChange(serializeRows(rows.filter((_, index) => index !== rowIndex)))}
          />
        </View>
      ))}
      <Button
        label={t('templates.addRow')}
        icon="plus"
        variant="text"
        isCompact
        isDisabled={!canAddRow}
        onPress={handleAddRow}
        style={styles.addButton}
      />
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginRight: -spacing.md },
  header: { paddingRight: MIN_TOUCH_SIZE + spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    color: colors.headingText,
    fontSize: typography.body.fontSize,
  },
  narrowInput: {
    paddingHorizontal: 2,
    fontSize: typography.secondary.fontSize,
    textAlign: 'center',
  },
  addButton: { alignSelf: 'flex-start' },
});
