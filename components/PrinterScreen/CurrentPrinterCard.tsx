import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DensityControl from '@/components/Printer/DensityControl';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import ListRow from '@/components/ui/ListRow';
import { colors, spacing } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { disconnectPrinter, selectCanConnect } from '@/redux/printerSlice';
import {
  type SavedPrinter,
  selectSupportsDensity,
  updatePrinterSettings,
} from '@/redux/savedPrintersSlice';

import ConnectButton from './ConnectButton';
import PrinterSettingsSheet from './PrinterSettingsSheet';
import StatusTiles from './StatusTiles';
import { useConnectPrinter } from './useConnectPrinter';

export default function CurrentPrinterCard({ printer }: { printer: SavedPrinter }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const connectPrinter = useConnectPrinter();
  const status = useAppSelector((state) => state.printer.status);
  const isConnecting = useAppSelector(
    (state) => state.printer.connectionAttempt?.printerId === printer.id,
  );
  const canConnect = useAppSelector(selectCanConnect);
  const supportsDensity = useAppSelector(selectSupportsDensity);
  const [isSettingsVisible, setIsSettingsVisible] = useState(false);
  const offlineText = t(isConnecting ? 'printer.states.connecting' : 'printer.notConnected');

  return (
    <Card>
      <ListRow
        title={printer.name || t('printer.unnamed')}
        subtitle={status ? t('printer.connected') : offlineText}
        icon="printer-pos"
        tone={status ? 'green' : 'gray'}
        accessory={
          <View style={styles.actions}>
            {status && (
              <Button
                label={t('printer.disconnect')}
                variant="text"
                isCompact
                onPress={() => dispatch(disconnectPrinter())}
              />
            )}
            {!status && canConnect && (
              <ConnectButton device={printer} onPress={() => connectPrinter(printer)} />
            )}
            <IconButton
              icon="cog-outline"
              label={t('printer.settings.title')}
              color={colors.secondaryText}
              onPress={() => setIsSettingsVisible(true)}
            />
          </View>
        }
      />
      {status && <StatusTiles status={status} />}
      {status && supportsDensity && (
        <DensityControl
          value={printer.density}
          onChange={(density) => dispatch(updatePrinterSettings({ density }))}
        />
      )}
      <PrinterSettingsSheet
        printer={printer}
        isVisible={isSettingsVisible}
        onClose={() => setIsSettingsVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
});
