import { z } from 'zod';
import { LIMITS } from '../limits';

/** Largest magnitudes. With these, `start + index × step` is a safe integer for every record index. */
export const SERIAL_LIMITS = { start: 999_999_999_999_999, step: 1_000_000, pad: 30 } as const;

const serialSchema = z.object({
  start: z.int().min(-SERIAL_LIMITS.start).max(SERIAL_LIMITS.start),
  step: z.int().min(-SERIAL_LIMITS.step).max(SERIAL_LIMITS.step),
  pad: z.int().min(0).max(SERIAL_LIMITS.pad),
  prefix: z.string(),
  /** Appends the GS1 check digit of the serial's digits. */
  checkDigit: z.boolean().default(false),
});

/** A source with serials and no file has an empty `fileName`, `headers` and `rows`. */
export const dataSourceSchema = z.object({
  fileName: z.string(),
  headers: z.array(z.string()),
  rows: z.array(z.array(z.string())),
  serial: serialSchema.nullable().default(null),
  /** Number of records when there are no rows. */
  serialCount: z.int().min(1).max(LIMITS.runLabelCount).default(1),
  /** Token name to header, for tokens that differ from their column's header. */
  mapping: z.record(z.string(), z.string()).default({}),
  /** Token names whose empty values are not reported. */
  optionalFields: z.array(z.string()).default([]),
  quantityColumn: z.string().nullable().default(null),
  /** Indexes into `rows`. */
  deselectedRows: z.array(z.int().min(0)).default([]),
  /** Whether a cell was changed after the import, so that replacing `rows` would lose work. */
  hasEditedCells: z.boolean().default(false),
});

/** The serial numbers `first`, `first + step`, … up to `last`, output with `prefix`. */
export const serialRangeSchema = z.object({ prefix: z.string(), first: z.int(), last: z.int(), step: z.int().min(1) });

export type DataSource = z.infer<typeof dataSourceSchema>;
export type Serial = z.infer<typeof serialSchema>;
export type SerialRange = z.infer<typeof serialRangeSchema>;
