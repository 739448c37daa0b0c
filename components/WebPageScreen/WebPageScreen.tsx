import { getStringAsync } from 'expo-clipboard';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Notice from '@/components/ui/Notice';
import ProgressBar from '@/components/ui/ProgressBar';
import TextField from '@/components/ui/TextField';
import { colors, layout, spacing } from '@/components/ui/theme';
import { useServices } from '@/hooks/useServices';
import type { WebPageHandle } from '@/services/types';
import { parseWebAddress } from '@/utils/webAddress';

import { usePageLoad } from './usePageLoad';
import { useWebPageDraft } from './useWebPageDraft';
import WebPageFooter from './WebPageFooter';

/** A page is usually readable by then, and one with a stalled resource never finishes. */
const MIN_CAPTURE_PROGRESS = 0.7;

export default function WebPageScreen() {
  const { t } = useTranslation();
  const { WebPageView } = useServices();
  const { draft, updateDraft } = useWebPageDraft();
  const { load, startLoad, cancelLoad, reportProgress, reportFailure } = usePageLoad();
  const [isAddressInvalid, setIsAddressInvalid] = useState(false);
  const pageRef = useRef<WebPageHandle>(null);
  const failure = load?.failure;

  function handleAddressChange(address: string) {
    updateDraft({ address });
    setIsAddressInvalid(false);
  }

  function openAddress(address: string) {
    const url = parseWebAddress(address);
    updateDraft({ address: url ?? address });
    setIsAddressInvalid(url === null);
    if (url === null) return;
    Keyboard.dismiss();
    startLoad(url);
  }

  function capturePng() {
    if (!pageRef.current) throw new Error('Cannot capture while no web view is mounted');
    return pageRef.current.captureVisibleContent();
  }

  const canCapture = load !== undefined && !failure && load.progress >= MIN_CAPTURE_PROGRESS;
  return (
    <Screen
      title={t('tools.names.web')}
      isScrollable={false}
      footer={<WebPageFooter canCapture={canCapture} capturePng={capturePng} />}
    >
      <View style={[layout.fill, layout.screenContent]}>
        <View style={styles.addressBar}>
          <View style={layout.fill}>
            <TextField
              label={t('webPage.address')}
              placeholder={t('webPage.addressPlaceholder')}
              inputMode="url"
              enterKeyHint="go"
              autoCapitalize="none"
              autoCorrect={false}
              selectTextOnFocus
              value={draft.address}
              onChangeText={handleAddressChange}
              onSubmitEditing={() => openAddress(draft.address)}
            />
          </View>
          <Button
            label={t('webPage.open')}
            variant="success"
            onPress={() => openAddress(draft.address)}
          />
        </View>
        {isAddressInvalid && (
          <Notice tone="coral" icon="alert-circle-outline" message={t('webPage.invalidAddress')} />
        )}
        {load && !failure ? (
          <View style={styles.page}>
            <WebPageView
              key={load.key}
              ref={pageRef}
              url={load.url}
              onProgress={reportProgress}
              onError={reportFailure}
            />
            {load.progress < 1 && (
              <View style={[layout.row, styles.progress]}>
                <View style={layout.fill}>
                  <ProgressBar
                    label={t('webPage.loading')}
                    progress={Math.max(0.05, load.progress)}
                  />
                </View>
                <Button label={t('common.cancel')} variant="text" isCompact onPress={cancelLoad} />
              </View>
            )}
          </View>
        ) : (
          <ScrollView contentContainerStyle={styles.message} keyboardShouldPersistTaps="handled">
            {failure ? (
              <EmptyState
                icon="web-off"
                tone="coral"
                title={t('webPage.failure.title')}
                message={
                  failure.statusCode
                    ? t('webPage.failure.status', { statusCode: failure.statusCode })
                    : t('webPage.failure.network')
                }
              >
                <Button
                  label={t('common.retry')}
                  variant="secondary"
                  onPress={() => startLoad(load.url)}
                />
              </EmptyState>
            ) : (
              <EmptyState
                icon="web"
                tone="blue"
                title={t('webPage.empty.title')}
                message={t('webPage.empty.message')}
              >
                <Button
                  label={t('webPage.paste')}
                  icon="content-paste"
                  variant="secondary"
                  onPress={() => getStringAsync().then(openAddress)}
                />
              </EmptyState>
            )}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  addressBar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  page: { flex: 1, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
  },
  message: { flexGrow: 1 },
});
