import { memoizeByIdentity } from '../../engine/boundedCache';
import { createDocument } from '../../engine/document/createDocument';
import { createSheetStock, type PaperId } from '../../engine/document/customStock';
import { dataSourceSchema } from '../../engine/document/dataSourceSchema';
import { elementSchema, type CjkFontId } from '../../engine/document/elementSchema';
import { dieSchema, type Die, type LabelDocument, type Unit } from '../../engine/document/schema';
import { createStockDie, findBuiltInStock, type BuiltInStock } from '../stocks';
import type { LayerName, Template } from './template';

interface TemplateDocumentOptions {
  id: string;
  name: string;
  now: Date;
  unit: Unit;
  /** The page of a template that has no built-in stock. */
  paper: PaperId;
  /** Applies unless the template's own text needs another. */
  cjkFont?: CjkFontId;
  createId(): string;
  translateLayerName(name: LayerName): string;
}

function getBuiltInStock(stockId: string): BuiltInStock {
  const stock = findBuiltInStock(stockId);
  if (!stock) throw new Error(`stockId "${stockId}" is not a built-in stock.`);
  return stock;
}

/** Computes none of the template's elements. */
export function getTemplateDie({ media }: Template): Die {
  return 'stockId' in media ? createStockDie(getBuiltInStock(media.stockId), media.isRotated) : dieSchema.parse(media);
}

const getTemplateElements = memoizeByIdentity((template: Template) =>
  template.createElements(getTemplateDie(template)),
);

export function createTemplateDocument(template: Template, options: TemplateDocumentOptions): LabelDocument {
  const { media, dataSource, spotLayers = [], cjkFont = options.cjkFont } = template;
  const { id, name, now, unit, paper, createId, translateLayerName } = options;
  const die = getTemplateDie(template);
  const stock = 'stockId' in media ? getBuiltInStock(media.stockId) : createSheetStock(die, paper);

  return {
    ...createDocument({ id, name, now, unit, stock, die, cjkFont }),
    dataSource: dataSource ? dataSourceSchema.parse({ fileName: '', headers: [], rows: [], ...dataSource }) : null,
    spotLayers: spotLayers.map((kind) => ({ id: kind, kind, name: translateLayerName(kind) })),
    elements: getTemplateElements(template).map((element, index) => {
      const layerName = element.name && translateLayerName(element.name);
      return elementSchema.parse({ ...element, id: createId(), z: index, name: layerName });
    }),
  };
}
