import { timeImports } from './importJobs';
import { timeLibrary } from './libraryJobs';
import { timeEdits, timeFirstRenders } from './renderJobs';
import { checkRun, exportRun, timeExports } from './runJobs';

export const HERMES_JOBS = { checkRun, exportRun, timeEdits, timeExports, timeFirstRenders, timeImports, timeLibrary };

export type HermesJobName = keyof typeof HERMES_JOBS;
