import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import { useMaxHeaderFontScale } from '@/components/ui/fontScale';
import HapticPressable from '@/components/ui/HapticPressable';
import Icon, { type IconName } from '@/components/ui/Icon';
import { colors, MIN_TOUCH_SIZE, radii, spacing, type Tone, tones } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/redux';
import { hasBatteryWarning } from '@/printer/printerStatus';
import { selectPendingJobs } from '@/redux/printQueueSlice';

import { type ChipState, selectChipState } from './selectChipState';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<ChipState, Appearance> = {
  disconnected: { icon: 'printer-pos-off-outline', tone: 'gray' },
  connecting: { icon: 'bluetooth-connect', tone: 'blue' },
  ready: { icon: 'printer-pos', tone: 'green' },
  printing: { icon: 'printer-pos-play', tone: 'blue' },
  outOfPaper: { icon: 'printer-pos-alert', tone: 'coral' },
  coverOpen: { icon: 'printer-pos-alert', tone: 'coral' },
  overheated: { icon: 'thermometer-alert', tone: 'coral' },
  lowBattery: { icon: 'battery-alert-variant-outline', tone: 'coral' },
};
const BATTERY_WARNING_APPEARANCE: Appearance = { icon: 'battery-20', tone: 'amber' };

/** The printer's state, in every header. A badge counts the jobs that are waiting. */
export default function PrinterChip() {
  const { t } = useTranslation();
  const maxFontScale = useMaxHeaderFontScale();
  const chipState = useAppSelector(selectChipState);
  const status = useAppSelector((state) => state.printer.status);
  const waitingCount = useAppSelector((state) =>
    state.printQueue.activeJobId === null ? selectPendingJobs(state).length : 0,
  );

  const readyStatus = chipState === 'ready' ? status : null;
  const { icon, tone } =
    readyStatus && hasBatteryWarning(readyStatus)
      ? BATTERY_WARNING_APPEARANCE
      : APPEARANCES[chipState];
  const batteryPercent = readyStatus?.batteryPercent ?? null;
  const stateName = t(`printer.states.${chipState}`);
  const label = batteryPercent === null ? stateName : `${stateName} · ${batteryPercent}%`;

  return (
    <HapticPressable
      aria-label={t(waitingCount > 0 ? 'printer.chipWithJobs' : 'printer.chip', {
        label,
        waitingCount,
      })}
      onPress={() => router.navigate('/printer')}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, { backgroundColor: tones[tone].surface }]}>
        <Icon name={icon} size={16} color={tones[tone].text} />
        <AppText
          variant="label"
          color={tones[tone].text}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {waitingCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="caption" color={colors.inverseText} allowFontScaling={false}>
            {waitingCount}
          </AppText>
        </View>
      )}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { fontSize: 13 },
  badge: {
    position: 'absolute',
    top: 0,
    right: -spacing.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
});
