import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import SectionHeader from '@/components/ui/SectionHeader';
import SwitchRow from '@/components/ui/SwitchRow';
import { colors, layout, MIN_TOUCH_SIZE } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectIsConnected } from '@/redux/printerSlice';
import { scanPrinters } from '@/redux/printerThunks';
import type { PrinterFamily, ScannedDevice } from '@/types/printer';

import DeviceCard from './DeviceCard';
import ModelSheet from './ModelSheet';
import { useConnectPrinter } from './useConnectPrinter';

export default function NearbySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const connectPrinter = useConnectPrinter();
  const devices = useAppSelector((state) => state.printer.devices);
  const scanState = useAppSelector((state) => state.printer.scanState);
  const currentId = useAppSelector((state) => state.savedPrinters.currentId);
  const isConnected = useAppSelector(selectIsConnected);
  const [showsAllDevices, setShowsAllDevices] = useState(false);
  const [unknownDevice, setUnknownDevice] = useState<ScannedDevice | null>(null);

  const isScanning = scanState === 'scanning';
  const visibleKinds = ['supported', 'unsupported', ...(showsAllDevices ? ['unknown'] : [])];
  const visibleDevices = visibleKinds.flatMap((kind) =>
    devices.filter(({ id, detection }) => detection.kind === kind && id !== currentId),
  );
  const isEmpty =
    !isConnected && visibleDevices.length === 0 && !devices.some(({ id }) => id === currentId);
  const handleScan = () => void dispatch(scanPrinters());

  async function handleConnect(device: ScannedDevice) {
    const { id, name, detection } = device;
    if (detection.kind === 'supported')
      await connectPrinter({ id, name, family: detection.family });
    else setUnknownDevice(device);
  }

  function handleSelectFamily(family: PrinterFamily) {
    if (unknownDevice)
      void connectPrinter({ id: unknownDevice.id, name: unknownDevice.name, family });
    setUnknownDevice(null);
  }

  return (
    <View style={layout.column}>
      <SectionHeader title={t('printer.scan.title')}>
        {isScanning ? (
          <View style={[layout.row, styles.scanIndicator]}>
            <ActivityIndicator color={colors.successText} />
            <AppText variant="label" color={colors.backdropText}>
              {t('printer.scan.inProgress')}
            </AppText>
          </View>
        ) : (
          <Button label={t('printer.scan.start')} variant="text" isCompact onPress={handleScan} />
        )}
      </SectionHeader>
      {visibleDevices.map((device) => (
        <DeviceCard key={device.id} device={device} onConnect={() => handleConnect(device)} />
      ))}
      {isEmpty && scanState !== 'finished' && (
        <EmptyState
          title={t('printer.scan.searchingTitle')}
          message={t('printer.scan.searchingMessage')}
        />
      )}
      {isEmpty && scanState === 'finished' && (
        <EmptyState
          icon="printer-search"
          tone="amber"
          title={t('printer.scan.emptyTitle')}
          message={t('printer.scan.emptyMessage')}
        >
          <Button label={t('printer.scan.again')} icon="refresh" onPress={handleScan} />
        </EmptyState>
      )}
      {scanState !== 'notStarted' && (
        <Card>
          <SwitchRow
            label={t('printer.scan.showAll')}
            description={t('printer.scan.showAllDescription')}
            value={showsAllDevices}
            onChange={setShowsAllDevices}
          />
        </Card>
      )}
      <ModelSheet
        isVisible={unknownDevice !== null}
        onSelect={handleSelectFamily}
        onClose={() => setUnknownDevice(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scanIndicator: { minHeight: MIN_TOUCH_SIZE },
});
