import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNoteTitle } from '@/components/NotesScreen/describeNote';
import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Notice from '@/components/ui/Notice';
import { layout } from '@/components/ui/theme';
import CapturedStrip from '@/components/ViewCapture/CapturedStrip';
import type { Note } from '@/db/schema';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import { useServices } from '@/hooks/useServices';
import { useCapturedDocument } from '@/hooks/useViewCapture';
import { buildNoteBlocks } from '@/stripBuilders/buildNoteBlocks';

import BlockToolbar from './BlockToolbar';
import InsertButtons from './InsertButtons';
import NoteContent from './NoteContent';
import { useNoteEditor } from './useNoteEditor';

export default function NoteEditor({ initialNote }: { initialNote: Note }) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const openPreview = useOpenPreview();
  const editor = useNoteEditor(initialNote);
  const { note, selectedBlock } = editor;
  const blocks = useMemo(() => buildNoteBlocks(note, fileStore.getUri), [note, fileStore]);
  const capture = useCapturedDocument(blocks);

  async function handlePreview() {
    const document = await capture.captureCurrentDocument();
    openPreview({ title: getNoteTitle(note, t), sourceType: 'note', documents: [document] });
  }

  const footer = (
    <>
      {editor.isUnsaved && (
        <Notice
          tone="coral"
          icon="alert-circle-outline"
          message={t('notes.unsaved')}
          action={{ label: t('common.retry'), onPress: editor.retrySave }}
        />
      )}
      {selectedBlock && <BlockToolbar block={selectedBlock} editor={editor} />}
      <View style={layout.row}>
        <IconButton
          icon="undo"
          label={t('common.undo')}
          isDisabled={!editor.canUndo}
          onPress={editor.undoChange}
        />
        <IconButton
          icon="redo"
          label={t('notes.redo')}
          isDisabled={!editor.canRedo}
          onPress={editor.redoChange}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('notes.remove')}
          isDisabled={!selectedBlock}
          onPress={editor.removeSelectedBlock}
        />
        <Button
          label={t('common.preview')}
          icon="printer-eye"
          isDisabled={blocks.length === 0}
          onPress={handlePreview}
          style={layout.fill}
        />
      </View>
    </>
  );

  return (
    <Screen title={t('notes.editorTitle')} footer={footer}>
      <NoteContent editor={editor} />
      <InsertButtons editor={editor} />
      <CapturedStrip capture={capture} />
    </Screen>
  );
}
