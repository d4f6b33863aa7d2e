import { useEffect, useEffectEvent, useState } from 'react';
import type { ImportOverrides } from '../../../engine/merge/importResult';
import { useTaskRunner } from '../../../hooks/useTaskRunner';
import type { PickedFile } from '../../../services/pickers/pickers';
import { selectDataSource } from '../../../store/editor/dataEdits';
import {
  attachDataFile,
  readDataFile,
  type DataFileProblem,
  type DataFileResult,
  type ImportedFile,
} from '../../../store/editor/dataImport';
import { useAppDispatch, useAppSelector, useRuntime } from '../../../store/hooks';

type ImportStep =
  | { name: 'idle' }
  | { name: 'reading'; file: PickedFile; overrides: ImportOverrides }
  | { name: 'refused'; problem: DataFileProblem }
  /** Attaching `file` would discard edited cells. */
  | { name: 'confirming'; file: ImportedFile };

export interface DataImport {
  step: ImportStep;
  pickFile(): void;
  /** Imports `file` again, with `overrides` added to its own. */
  reimportFile(file: ImportedFile, overrides: ImportOverrides): void;
  resetStep(): void;
}

const IDLE_STEP: ImportStep = { name: 'idle' };

export function useDataImport(): DataImport {
  const dispatch = useAppDispatch();
  const { filePicker } = useRuntime().services;
  const { runTask } = useTaskRunner();
  const hasEditedCells = useAppSelector((state) => selectDataSource(state)?.hasEditedCells);
  const [step, setStep] = useState(IDLE_STEP);

  const handleResult = useEffectEvent((result: DataFileResult) => {
    if (result.status === 'refused') return setStep({ name: 'refused', problem: result.problem });
    if (hasEditedCells) return setStep({ name: 'confirming', file: result.file });
    dispatch(attachDataFile(result.file));
    setStep(IDLE_STEP);
  });

  useEffect(() => {
    if (step.name !== 'reading') return;
    let isCurrent = true;
    // Parsing blocks the JavaScript thread, so it starts a frame after the progress state is committed.
    requestAnimationFrame(() => {
      void readDataFile(step.file, step.overrides).then((result) => isCurrent && handleResult(result));
    });
    return () => {
      isCurrent = false;
    };
  }, [step]);

  async function pickFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile();
      if (file) setStep({ name: 'reading', file, overrides: {} });
    } catch {
      setStep({ name: 'refused', problem: { code: 'readFailed' } });
    }
  }

  return {
    step,
    pickFile: () => runTask(pickFile),
    reimportFile({ bytes, data, overrides: previousOverrides }, overrides) {
      const file = { name: data.fileName, size: bytes.length, readBytes: async () => bytes };
      setStep({ name: 'reading', file, overrides: { ...previousOverrides, ...overrides } });
    },
    resetStep: () => setStep(IDLE_STEP),
  };
}
