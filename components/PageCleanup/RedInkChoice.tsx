import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StripThumbnail from '@/components/Strip/StripThumbnail';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import FormGroup from '@/components/ui/FormGroup';
import SelectionMark from '@/components/ui/SelectionMark';
import { layout, spacing } from '@/components/ui/theme';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { detectRedInk } from '@/raster/page';
import { buildPageStrip } from '@/stripBuilders/buildPageStrip';

import type { PageEditorProps } from './types';

/** Offers the strip with and without red ink. It renders nothing when the crop has none. */
export default function RedInkChoice({ photo, settings, onChange }: PageEditorProps) {
  const { t } = useTranslation();
  const { raster } = useServices();
  const { value: hasRedInk } = useAsyncValue(
    useCallback(
      () => detectRedInk(raster, photo.uri, settings.crop),
      [raster, photo.uri, settings.crop],
    ),
  );
  if (!hasRedInk) return null;

  return (
    <FormGroup label={t('pageCleanup.redInk')}>
      <View role="radiogroup" aria-label={t('pageCleanup.redInk')} style={styles.options}>
        {[false, true].map((removeRedInk) => {
          const label = t(removeRedInk ? 'pageCleanup.removeRed' : 'pageCleanup.keepRed');
          const isSelected = removeRedInk === settings.removeRedInk;
          const optionSettings = { ...settings, removeRedInk };
          return (
            <Card
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => onChange(optionSettings)}
              style={styles.option}
            >
              <StripThumbnail
                document={buildPageStrip(photo.uri, optionSettings)}
                height={84}
                tone={isSelected ? 'green' : 'gray'}
              />
              <View style={layout.row}>
                <SelectionMark isSelected={isSelected} />
                <AppText variant="label" style={layout.fill}>
                  {label}
                </AppText>
              </View>
            </Card>
          );
        })}
      </View>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.sm, padding: spacing.sm },
});
