import type { Box } from '../geometry/box';
import { createRectanglePath, type Path } from '../geometry/path';
import type { BarcodeNode, LinearBarcodeNode, MatrixBarcodeNode } from '../render/displayList';

function getBarRectangles(node: LinearBarcodeNode): Box[] {
  const { widths, moduleWidth } = node;
  const rectangles: Box[] = [];
  let moduleOffset = 0;
  for (let index = 0; index < widths.length; index++) {
    if (index % 2 === 0) {
      rectangles.push({
        x: node.x + moduleOffset * moduleWidth,
        y: node.y,
        w: widths[index] * moduleWidth,
        h: node.guardIndexes.has(index) ? node.guardHeight : node.height,
      });
    }
    moduleOffset += widths[index];
  }
  return rectangles;
}

function getModuleRectangles(node: MatrixBarcodeNode): Box[] {
  const { columnCount, moduleWidth } = node;
  const modules = node.getModules();
  const rectangles: Box[] = [];
  for (let row = 0; row < node.rowCount; row++) {
    let runStart = 0;
    for (let column = 0; column <= columnCount; column++) {
      if (column < columnCount && modules[row * columnCount + column] === 1) continue;
      if (column > runStart) {
        rectangles.push({
          x: node.x + runStart * moduleWidth,
          y: node.y + row * moduleWidth,
          w: (column - runStart) * moduleWidth,
          h: moduleWidth,
        });
      }
      runStart = column + 1;
    }
  }
  return rectangles;
}

/** Returns one rectangle for each bar, or for each horizontal run of dark modules. */
export function getBarcodeRectangles(node: BarcodeNode): Box[] {
  return node.kind === 'bars' ? getBarRectangles(node) : getModuleRectangles(node);
}

/** Returns the symbol as one path. Filled in one operation, it shows no seams between adjacent modules. */
export function createBarcodePath(node: BarcodeNode): Path {
  return getBarcodeRectangles(node).flatMap((rectangle) => createRectanglePath(rectangle));
}
