import { useTranslation } from 'react-i18next';

import DensityControl from '@/components/Printer/DensityControl';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormGroup from '@/components/ui/FormGroup';
import ListRow from '@/components/ui/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { supportsDensity } from '@/printer/protocols';
import { disconnectPrinter, selectCanConnect, selectIsConnectingTo } from '@/redux/printerSlice';
import { type SavedPrinter, updatePrinterSettings } from '@/redux/savedPrintersSlice';

import ConnectButton from './ConnectButton';
import StatusTiles from './StatusTiles';
import { useConnectPrinter } from './useConnectPrinter';

export default function CurrentPrinterCard({ printer }: { printer: SavedPrinter }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const connectPrinter = useConnectPrinter();
  const status = useAppSelector((state) => state.printer.status);
  const isConnecting = useAppSelector((state) => selectIsConnectingTo(state, printer.id));
  const canConnect = useAppSelector(selectCanConnect);
  const name = printer.name || t('printer.unnamed');

  if (!status) {
    return (
      <Card>
        <ListRow
          title={name}
          subtitle={t(isConnecting ? 'printer.states.connecting' : 'printer.lastUsed')}
          icon="printer-pos"
          tone="gray"
          accessory={
            canConnect && <ConnectButton device={printer} onPress={() => connectPrinter(printer)} />
          }
        />
      </Card>
    );
  }

  return (
    <Card>
      <ListRow
        title={name}
        subtitle={t('printer.connected')}
        icon="printer-pos"
        accessory={
          <Button
            label={t('printer.disconnect')}
            variant="text"
            isCompact
            onPress={() => dispatch(disconnectPrinter())}
          />
        }
      />
      <StatusTiles status={status} />
      {supportsDensity(printer.family) && (
        <FormGroup label={t('printer.density')}>
          <DensityControl
            value={printer.density}
            onChange={(density) => dispatch(updatePrinterSettings({ density }))}
          />
        </FormGroup>
      )}
    </Card>
  );
}
