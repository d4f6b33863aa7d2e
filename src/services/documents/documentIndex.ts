import { z } from 'zod';
import { parseJson } from '../../engine/document/parseDocument';
import type { FileStore } from '../files/fileStore';
import type { KeyValueStore } from '../files/keyValueStore';
import { readableSummarySchema, type DocumentSummary } from './documentSummary';
import { LIBRARY_DIRECTORY } from './libraryFiles';

export interface IndexEntry {
  id: string;
  /** See `DocumentRecord.versionId`. */
  versionId: string | null;
  /** Null for a tombstone. */
  summary: DocumentSummary | null;
}

/** A cache of the document directories, which remain the source of truth. */
interface DocumentIndex {
  listEntries(): IndexEntry[];
  getEntry(id: string): IndexEntry | undefined;
  /** Runs `changeFiles` and stores the entry that it returns. Null removes the entry. */
  updateEntry<Entry extends IndexEntry | null>(id: string, changeFiles: () => Promise<Entry>): Promise<Entry>;
}

/**
 * One key-value item. It is valid only while its marker file holds the same `generation`. The marker is deleted before
 * a document changes, so an interrupted change, like a restored backup, leaves a shard that the next launch rebuilds.
 */
interface Shard {
  key: string;
  markerPath: string;
  generation: number;
  entries: Map<string, IndexEntry>;
}

/** A save rewrites one shard, which is about 15 kB in a library of 1,000 documents. */
const SHARD_COUNT = 32;

const shardSchema = z.object({
  generation: z.int(),
  entries: z.array(
    z.object({ id: z.string(), versionId: z.string().nullable(), summary: readableSummarySchema.nullable() }),
  ),
});

function getShardIndex(id: string): number {
  let sum = 0;
  for (let index = 0; index < id.length; index++) sum += id.charCodeAt(index);
  return sum % SHARD_COUNT;
}

/** An unreadable document is read again on each launch: the fault may be transient, or the app may be updated. */
function isCacheable({ summary }: IndexEntry): boolean {
  return summary === null || summary.status === 'ok';
}

/** Calls `readEntry` for each document directory that no valid shard describes. */
export async function loadDocumentIndex(
  files: FileStore,
  keyValueStore: KeyValueStore,
  readEntry: (id: string) => Promise<IndexEntry | null>,
): Promise<DocumentIndex> {
  async function saveShard(shard: Shard): Promise<void> {
    shard.generation += 1;
    const entries = [...shard.entries.values()].filter(isCacheable);
    try {
      await keyValueStore.setItem(shard.key, JSON.stringify({ generation: shard.generation, entries }));
      await files.writeFile(shard.markerPath, String(shard.generation));
    } catch {
      // The documents are intact, and the next launch rebuilds a shard that has no matching marker.
    }
  }

  async function loadShard(ids: string[], shardIndex: number): Promise<Shard> {
    const key = `documentIndex.${shardIndex}`;
    const markerPath = `document-index/${shardIndex}`;
    const [item, marker] = await Promise.all([keyValueStore.getItem(key), files.readText(markerPath)]).catch(() => []);
    const stored = item ? shardSchema.safeParse(parseJson(item)).data : undefined;
    const cachedEntries = stored && marker === String(stored.generation) ? stored.entries : [];
    const cache = new Map(cachedEntries.map((entry) => [entry.id, entry]));

    const generation = Math.max(stored?.generation ?? 0, Number(marker) || 0);
    const shard: Shard = { key, markerPath, generation, entries: new Map() };
    for (const id of ids) {
      const entry = cache.get(id) ?? (await readEntry(id));
      if (entry) shard.entries.set(id, entry);
    }
    if (ids.some((id) => !cache.has(id))) await saveShard(shard);
    return shard;
  }

  const idsByShard = Array.from({ length: SHARD_COUNT }, (): string[] => []);
  for (const id of await files.listDirectory(LIBRARY_DIRECTORY)) idsByShard[getShardIndex(id)].push(id);
  const shards = await Promise.all(idsByShard.map(loadShard));

  return {
    listEntries: () => shards.flatMap((shard) => [...shard.entries.values()]),
    getEntry: (id) => shards[getShardIndex(id)].entries.get(id),
    async updateEntry(id, changeFiles) {
      const shard = shards[getShardIndex(id)];
      await files.deletePath(shard.markerPath);
      const entry = await changeFiles();
      if (entry) shard.entries.set(id, entry);
      else shard.entries.delete(id);
      await saveShard(shard);
      return entry;
    },
  };
}
