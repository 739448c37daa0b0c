import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import { useAppSelector } from '@/hooks/redux';
import { selectIsConnectingTo } from '@/redux/printerSlice';

interface ConnectButtonProps {
  device: { id: string; name: string };
  onPress: () => unknown;
}

export default function ConnectButton({ device, onPress }: ConnectButtonProps) {
  const { t } = useTranslation();
  const isConnecting = useAppSelector((state) => selectIsConnectingTo(state, device.id));
  return (
    <Button
      label={t('printer.connect')}
      accessibilityLabel={t('printer.connectDevice', { name: device.name })}
      variant="success"
      isCompact
      isBusy={isConnecting}
      onPress={onPress}
    />
  );
}
