import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Unit } from '../engine/document/schema';
import { SegmentedPicker, type SegmentOption } from './SegmentedPicker';

interface UnitPickerProps {
  label: string;
  value: Unit;
  onChange: (unit: Unit) => void;
}

const UNIT_OPTIONS: SegmentOption<Unit>[] = [
  { value: 'mm', label: 'mm' },
  { value: 'in', label: 'in' },
];

export function UnitPicker(props: UnitPickerProps): ReactElement {
  return <SegmentedPicker {...props} options={UNIT_OPTIONS} style={styles.picker} />;
}

const styles = StyleSheet.create({ picker: { width: 112 } });
