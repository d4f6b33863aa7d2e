import type { DisplayList } from '../render/displayList';

/** Builds one output file from rendered labels, which are added in output order. */
export interface RunWriter {
  addLabel(displayList: DisplayList, copyCount: number): void;
  finish(): Promise<Uint8Array>;
}
