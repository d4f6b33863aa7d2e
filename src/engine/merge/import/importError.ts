import type { ImportProblem } from '../importResult';

/** Thrown by any stage of an import. `importDataFile` returns its `problem` as a refusal. */
export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem) {
    super(`Data file refused: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
