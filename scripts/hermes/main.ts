import './globals';
import { HERMES_JOBS, type HermesJobName } from './jobs/jobs';
import { parseValue, serializeValue } from './transport';

/** Defined in front of the bundle by `compileHermesJob`. */
declare const JOB: { name: HermesJobName; input: string };

HERMES_JOBS[JOB.name](parseValue<never>(JOB.input)).then(
  (result) => console.log(serializeValue({ result })),
  (error: Error) => console.log(serializeValue({ error: error.stack })),
);
