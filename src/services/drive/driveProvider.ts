import { z } from 'zod';
import type { DriveSync } from './driveSync';

export const driveLocationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('icloud') }),
  z.object({ kind: z.literal('directory'), name: z.string(), bookmark: z.string() }),
]);

/** Where the library is synced to. It stays valid across launches, so the settings can store it. */
export type DriveLocation = z.infer<typeof driveLocationSchema>;

export interface DriveProvider {
  /** The kinds of location on this platform, with the default first. */
  locationKinds: readonly DriveLocation['kind'][];
  /** Opens the system directory picker. Returns null when the user cancels, and rejects with a `DriveError`. */
  pickDirectory(): Promise<DriveLocation | null>;
  /** Does not touch the drive, and is cheap enough to call for each sync pass. */
  openDrive(location: DriveLocation): DriveSync;
}
