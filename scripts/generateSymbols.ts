// Copies the picker's icons out of @mdi/js (Apache-2.0). Metro does not tree-shake, and the package is 2.7 MB.
import * as materialIcons from '@mdi/js';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isHazardSymbol } from '../src/catalog/symbols/hazardPictograms';
import { SYMBOL_IDS } from '../src/catalog/symbols/symbolIds';

const OUTPUT_PATH = join(__dirname, '../src/catalog/symbols/iconPaths.json');
const MATERIAL_ICON_PATHS = new Map<string, unknown>(Object.entries(materialIcons));
/** Icons that the package lacks, drawn on its 24 × 24 grid. */
const CUSTOM_ICON_PATHS = new Map([
  ['thisWayUp', 'M7 2L11 9H8.5V18H5.5V9H3ZM17 2L21 9H18.5V18H15.5V9H13ZM3 19.5H21V22H3Z'],
]);

function getIconPath(id: string): string {
  const exportName = `mdi${id[0].toUpperCase()}${id.slice(1)}`;
  const pathData = CUSTOM_ICON_PATHS.get(id) ?? MATERIAL_ICON_PATHS.get(exportName);
  if (typeof pathData !== 'string') throw new Error(`@mdi/js does not export ${exportName} for symbol id "${id}".`);
  return pathData;
}

const iconIds = Object.values(SYMBOL_IDS)
  .flat()
  .filter((id) => !isHazardSymbol(id));
const iconPaths = Object.fromEntries(iconIds.map((id) => [id, getIconPath(id)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(iconPaths, null, 2)}\n`);
