import { useRef } from 'react';
import { addSerial, DEFAULT_SERIAL, removeSerial } from '../../../engine/merge/dataSourceEdits';
import { replaceDataSource, selectDataSource } from '../../../store/editor/dataEdits';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

const DEFAULT_SERIAL_COUNT = 10;

/** Returns the function that turns the serial on or off. Turning it on again restores the settings that it had. */
export function useSerialToggle(): () => void {
  const dispatch = useAppDispatch();
  const dataSource = useAppSelector(selectDataSource);
  const previousSettingsRef = useRef({ serial: DEFAULT_SERIAL, serialCount: DEFAULT_SERIAL_COUNT });

  return () => {
    if (dataSource?.serial) {
      previousSettingsRef.current = { serial: dataSource.serial, serialCount: dataSource.serialCount };
      dispatch(replaceDataSource(removeSerial(dataSource)));
    } else {
      dispatch(replaceDataSource(addSerial(dataSource, previousSettingsRef.current)));
    }
  };
}
