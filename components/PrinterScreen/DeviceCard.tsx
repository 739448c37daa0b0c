import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import { colors, layout, spacing } from '@/components/ui/theme';
import type { ScannedDevice } from '@/types/printer';

import ConnectButton from './ConnectButton';

const SIGNAL_LEVELS = [
  { minRssi: -60, name: 'strong', icon: 'signal-cellular-3' },
  { minRssi: -78, name: 'fair', icon: 'signal-cellular-2' },
] as const;
const WEAK_SIGNAL = { name: 'weak', icon: 'signal-cellular-1' } as const;

interface DeviceCardProps {
  device: ScannedDevice;
  onConnect: () => unknown;
}

export default function DeviceCard({ device, onConnect }: DeviceCardProps) {
  const { t } = useTranslation();
  const { name, rssi, detection } = device;
  const signal =
    SIGNAL_LEVELS.find(({ minRssi }) => rssi !== null && rssi >= minRssi) ?? WEAK_SIGNAL;

  return (
    <Card style={styles.card}>
      <View style={layout.fill}>
        <AppText variant="heading" numberOfLines={2}>
          {name || t('printer.unnamed')}
        </AppText>
        {detection.kind === 'unsupported' ? (
          <AppText variant="secondary">{t(`printer.scan.unsupported.${detection.reason}`)}</AppText>
        ) : (
          <View style={[layout.row, styles.signal]}>
            <Icon name={signal.icon} size={16} color={colors.secondaryText} />
            <AppText variant="secondary">{t(`printer.scan.signals.${signal.name}`)}</AppText>
          </View>
        )}
      </View>
      {detection.kind !== 'unsupported' && <ConnectButton device={device} onPress={onConnect} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  signal: { gap: spacing.xs },
});
