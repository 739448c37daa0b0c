import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import IconButton from '@/components/ui/IconButton';
import { colors, layout } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/redux';
import { usePrintQuestions } from '@/hooks/usePrintQuestions';
import { removeQuestions } from '@/redux/mistakesSlice';
import { showToast } from '@/utils/toast';

import PrintOptionsSheet from './PrintOptionsSheet';

interface QuestionActionsProps {
  ids: string[];
  onDeleted: () => void;
  /** A further button, next to which Delete shrinks to an icon. */
  children?: ReactNode;
}

/** The Delete and Print buttons of a footer, with their sheets. */
export default function QuestionActions({ ids, onDeleted, children }: QuestionActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { previewQuestions } = usePrintQuestions();
  const [openSheet, setOpenSheet] = useState<'print' | 'delete' | null>(null);
  const count = ids.length;
  const deleteProps = {
    label: t('common.delete'),
    icon: 'trash-can-outline',
    isDisabled: count === 0,
    onPress: () => setOpenSheet('delete'),
  } as const;

  async function handleDelete() {
    await dispatch(removeQuestions(ids)).unwrap();
    showToast('success', t('mistakes.deletion.done', { count }));
    onDeleted();
  }

  return (
    <>
      <View style={layout.row}>
        {children ? (
          <IconButton {...deleteProps} color={colors.actionText} />
        ) : (
          <Button {...deleteProps} variant="secondary" style={layout.fill} />
        )}
        {children}
        <Button
          label={t('common.print')}
          icon="printer"
          isDisabled={count === 0}
          onPress={() => setOpenSheet('print')}
          style={layout.fill}
        />
      </View>
      <PrintOptionsSheet
        questionCount={count}
        isVisible={openSheet === 'print'}
        onPreview={() => previewQuestions(ids)}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        title={t('mistakes.deletion.title', { count })}
        message={t('mistakes.deletion.message')}
        confirmLabel={t('common.delete')}
        isVisible={openSheet === 'delete'}
        onConfirm={handleDelete}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
