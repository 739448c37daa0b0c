import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { useHasLargeText } from '@/components/ui/fontScale';
import HapticPressable from '@/components/ui/HapticPressable';
import { colors, radii, spacing } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import type { WrongQuestion } from '@/db/schema';
import { useAppDispatch } from '@/hooks/redux';
import { reviewQuestion } from '@/redux/mistakesSlice';
import { getIntervalInDays } from '@/study/reviewSchedule';
import type { ReviewResult } from '@/types/mistake';

const RESULTS: ReviewResult[] = ['forgot', 'remembered'];
const TEXT_COLORS = { forgot: colors.bodyText, remembered: colors.inverseText };

/** Keeps the second tap of a double tap from reviewing the next question unseen. */
const ACTIVATION_DELAY_MS = 300;

/** Forgot and Remembered, each with the interval that it gives. Mount it anew for each question. */
export default function ResultButtons({ question }: { question: WrongQuestion }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const flexBasis = useHasLargeText() ? 'auto' : 0;
  const [isActive, setIsActive] = useState(false);
  const { runAction: submitResult } = useAsyncAction((result: ReviewResult) =>
    dispatch(reviewQuestion({ id: question.id, result })).unwrap(),
  );

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.row}>
      {RESULTS.map((result) => (
        <HapticPressable
          key={result}
          disabled={!isActive}
          onPress={() => submitResult(result)}
          style={[styles.button, styles[result], { flexBasis }]}
        >
          <AppText
            variant="heading"
            color={TEXT_COLORS[result]}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`review.results.${result}`)}
          </AppText>
          <AppText variant="secondary" color={TEXT_COLORS[result]}>
            {t('review.interval', { count: getIntervalInDays(question.mastery, result) })}
          </AppText>
        </HapticPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.button,
  },
  forgot: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  remembered: { backgroundColor: colors.successText },
});
