import { View } from 'react-native';

import Chip from '@/components/ui/Chip';
import FormGroup from '@/components/ui/FormGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { layout } from '@/components/ui/theme';
import { DOTS_PER_MM } from '@/utils/stripGeometry';

import type { FakePrinter } from '../printer/FakePrinter';

const CONDITION_FLAGS = [
  ['isPoweredOn', 'Power on'],
  ['isPaperOut', 'No paper'],
  ['isCoverOpen', 'Lid open'],
  ['isOverheated', 'Overheated'],
] as const;
const BATTERY_OPTIONS = [82, 15, 3].map((value) => ({ value, label: `${value}% charge` }));
const SHORT_ROLL_LENGTH_MM = 5;

export default function FaultControls({ printer }: { printer: FakePrinter }) {
  const { condition, engine, linkFaults } = printer;
  return (
    <FormGroup label="Faults">
      <View style={layout.wrappingRow}>
        {CONDITION_FLAGS.map(([flag, label]) => (
          <Chip
            key={flag}
            role="checkbox"
            label={label}
            isSelected={condition[flag]}
            onPress={() => printer.setCondition({ [flag]: !condition[flag] })}
          />
        ))}
        <Chip
          label={`Run out after ${SHORT_ROLL_LENGTH_MM} mm`}
          isSelected={Number.isFinite(engine.remainingPaperRowCount)}
          onPress={() =>
            Object.assign(engine, { remainingPaperRowCount: SHORT_ROLL_LENGTH_MM * DOTS_PER_MM })
          }
        />
        <Chip
          label="Hang next write"
          isSelected={linkFaults.shouldHangNextWrite}
          onPress={() => Object.assign(linkFaults, { shouldHangNextWrite: true })}
        />
        <Chip label="Drop connection" onPress={() => printer.closeConnection()} />
      </View>
      <SegmentedControl
        label="Fake battery"
        options={BATTERY_OPTIONS}
        value={condition.batteryPercent}
        onChange={(batteryPercent) => printer.setCondition({ batteryPercent })}
      />
    </FormGroup>
  );
}
