import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Tag from '@/components/ui/Tag';
import { colors, layout, radii, shadows, spacing } from '@/components/ui/theme';

/** Below this height, as on a small phone with its keyboard open, the form takes all the space. */
const MIN_SPLIT_HEIGHT = 300;

interface EditorLayoutProps {
  strip: ReactNode;
  /** Marks a strip that shows example values. */
  isExample: boolean;
  children: ReactNode;
}

/** Keeps the live strip in view above the scrolling form. */
export default function EditorLayout({ strip, isExample, children }: EditorLayoutProps) {
  const { t } = useTranslation();
  const [isSplit, setIsSplit] = useState(true);
  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => setIsSplit(nativeEvent.layout.height >= MIN_SPLIT_HEIGHT)}
    >
      <View style={[styles.stripPane, !isSplit && styles.hidden]}>
        <ScrollView contentContainerStyle={styles.stripContent}>{strip}</ScrollView>
        {isExample && (
          <View style={styles.exampleTag}>
            <Tag label={t('templates.example')} tone="amber" />
          </View>
        )}
      </View>
      <View style={styles.formPane}>
        <ScrollView
          contentContainerStyle={layout.screenContent}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stripPane: { height: '42%' },
  formPane: {
    flex: 1,
    // Fills the rounded corners of the footer.
    marginBottom: -radii.sheet,
    paddingTop: spacing.xs,
    paddingBottom: radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  hidden: { display: 'none' },
  stripContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: '19%',
  },
  exampleTag: { position: 'absolute', right: spacing.xs, bottom: spacing.sm },
});
