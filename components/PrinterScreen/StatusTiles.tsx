import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/components/Printer/describeJob';
import AppText from '@/components/ui/AppText';
import Icon, { type IconName } from '@/components/ui/Icon';
import Notice from '@/components/ui/Notice';
import { colors, layout, radii, spacing, type Tone, tones } from '@/components/ui/theme';
import { getFault, hasBatteryWarning } from '@/printer/printerStatus';
import type { PrinterStatus } from '@/types/printer';

/** One icon for each 20% of charge. */
const BATTERY_ICONS: IconName[] = [
  'battery-outline',
  'battery-20',
  'battery-40',
  'battery-60',
  'battery-80',
  'battery',
];

interface TileProps {
  label: string;
  value: string;
  icon?: IconName;
  tone: Tone;
}

function Tile({ label, value, icon, tone }: TileProps) {
  const valueColor = tone === 'gray' ? colors.headingText : tones[tone].text;
  return (
    <View accessible style={[styles.tile, { backgroundColor: tones[tone].surface }]}>
      <AppText variant="secondary">{label}</AppText>
      <View style={[layout.row, styles.value]}>
        {icon && <Icon name={icon} size={18} color={valueColor} />}
        <AppText variant="heading" color={valueColor} style={layout.fill}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

/** Battery and paper state, and what to do about a fault or a low battery. */
export default function StatusTiles({ status }: { status: PrinterStatus }) {
  const { t } = useTranslation();
  const { batteryPercent, isBatteryLow, isPaperOut } = status;
  const fault = getFault(status);
  const hasWarning = hasBatteryWarning(status);
  const unknownLevelText = t(isBatteryLow ? 'printer.batteryLow' : 'printer.unknown');
  const knownPaperText = t(isPaperOut ? 'printer.states.outOfPaper' : 'printer.paperLoaded');
  const warningTone = hasWarning ? 'amber' : 'gray';

  return (
    <>
      <View style={styles.tiles}>
        <Tile
          label={t('printer.battery')}
          value={batteryPercent === null ? unknownLevelText : `${batteryPercent}%`}
          icon={
            batteryPercent === null
              ? 'battery-unknown'
              : BATTERY_ICONS[Math.round(batteryPercent / 20)]
          }
          tone={fault === 'lowBattery' ? 'coral' : warningTone}
        />
        <Tile
          label={t('printer.paper')}
          value={isPaperOut === null ? t('printer.unknown') : knownPaperText}
          tone={isPaperOut ? 'coral' : 'gray'}
        />
      </View>
      {fault && fault !== 'outOfPaper' && (
        <Notice tone="coral" icon="alert-circle-outline" message={describeError(t, fault)} />
      )}
      {!fault && hasWarning && (
        <Notice icon="power-plug-outline" message={t('printer.batteryWarning')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  value: { gap: spacing.xs },
});
