import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useAppDispatch } from '@/hooks/redux';
import { useServices } from '@/hooks/useServices';
import { scanPrinters } from '@/redux/printerThunks';
import type { BluetoothProblem } from '@/types/printer';

const ICONS: Record<BluetoothProblem, IconName> = {
  poweredOff: 'bluetooth-off',
  permissionDenied: 'shield-lock-outline',
  locationOff: 'map-marker-off-outline',
  unsupported: 'cellphone-off',
};

export default function BluetoothProblemCard({ problem }: { problem: BluetoothProblem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const settingsOpeners = {
    poweredOff: system.openBluetoothSettings,
    permissionDenied: system.openAppSettings,
    locationOff: system.openLocationSettings,
  };

  return (
    <EmptyState
      icon={ICONS[problem]}
      tone="amber"
      title={t(`printerErrors.${problem}.reason`)}
      message={t(`printerErrors.${problem}.advice`)}
    >
      {problem !== 'unsupported' && (
        <>
          <Button label={t('common.openSettings')} onPress={settingsOpeners[problem]} />
          <Button
            label={t('printer.scan.again')}
            variant="secondary"
            onPress={() => void dispatch(scanPrinters())}
          />
        </>
      )}
    </EmptyState>
  );
}
