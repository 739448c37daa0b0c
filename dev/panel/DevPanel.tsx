import { useEffect, useReducer, useState } from 'react';
import { ScrollView, View } from 'react-native';

import AppText from '@/components/ui/AppText';
import FormGroup from '@/components/ui/FormGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { layout } from '@/components/ui/theme';
import type { BluetoothProblem } from '@/types/printer';
import { getLengthMm } from '@/utils/stripGeometry';

import { devTransport } from '../printer/devTransport';
import FaultControls from './FaultControls';
import PrintoutImage from './PrintoutImage';

const REFRESH_INTERVAL_MS = 200;
const PRINTER_OPTIONS = devTransport.printers.map(({ name }) => ({ value: name, label: name }));
const ADAPTER_OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'poweredOff', label: 'Off' },
  { value: 'permissionDenied', label: 'Denied' },
  { value: 'locationOff', label: 'No location' },
] as const;

/** Shows what the fake printers have printed, and injects faults. */
export default function DevPanel() {
  const [selectedName, setSelectedName] = useState<string | null>(null);
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);

  // The fakes are mutable objects with no change events.
  useEffect(() => {
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const { printers, problem } = devTransport;
  const connectedName = printers.find((candidate) => candidate.isConnected())?.name;
  const printer = devTransport.getPrinter(selectedName ?? connectedName ?? printers[0].name);
  const { printouts, overflowCount, underrunCount } = printer.engine;

  return (
    <ScrollView contentContainerStyle={layout.screenContent}>
      <AppText variant="title">Dev panel</AppText>
      <FormGroup label="Fake Bluetooth adapter">
        <SegmentedControl<BluetoothProblem | 'on'>
          label="Fake Bluetooth adapter"
          options={ADAPTER_OPTIONS}
          value={problem ?? 'on'}
          onChange={(value) => devTransport.setProblem(value === 'on' ? null : value)}
        />
      </FormGroup>
      <FormGroup label="Fake printer">
        <SegmentedControl
          label="Fake printer"
          options={PRINTER_OPTIONS}
          value={printer.name}
          onChange={setSelectedName}
        />
      </FormGroup>
      <FaultControls printer={printer} />
      <AppText variant="secondary">
        Jobs: {printouts.length} · Overflows: {overflowCount} · Underruns: {underrunCount} ·
        Protocol violations: {printer.violations.length}
      </AppText>
      {[...printouts.entries()].reverse().map(([index, { rows, feedRowCount, state }]) => (
        <View key={index} style={layout.column}>
          <AppText variant="caption">
            Job {index + 1}: {state}, {getLengthMm(rows.length)} mm and {getLengthMm(feedRowCount)}{' '}
            mm of feed
          </AppText>
          {rows.length > 0 && <PrintoutImage rows={rows} rowCount={rows.length} />}
        </View>
      ))}
    </ScrollView>
  );
}
