import { encodeLabelImage } from '../../src/engine/export/raster/encodeLabelImage';
import { rasterizeShadow } from '../../src/engine/export/raster/rasterizeShadow';
import { buildDocument } from '../support/documents';
import { renderDocument } from '../support/render';
import { PARITY_ASSETS, PARITY_DIE_SIZE, PARITY_LABELS } from './parityLabels';

/** Adds every Skia object that is created through `target` to `liveObjects`, until it is disposed. */
function trackObjects(target, liveObjects) {
  return new Proxy(target, {
    get(_target, name) {
      const member = target[name];
      const isFactory = !target.__typename__ && typeof member === 'object';
      if (isFactory) return trackObjects(member, liveObjects);
      if (typeof member !== 'function') return member;
      return (...parameters) => {
        if (name === 'dispose') liveObjects.delete(target);
        const result = member.apply(target, parameters);
        // A canvas belongs to its surface.
        if (!result?.dispose || result.__typename__ === 'Canvas') return result;
        liveObjects.add(result);
        return trackObjects(result, liveObjects);
      };
    },
  });
}

it.each(['text styles', 'shapes', 'images and tables'])(
  'keeps no further Skia object when it draws %s again',
  async (name) => {
    const document = buildDocument({ die: PARITY_DIE_SIZE, elements: PARITY_LABELS[name] });
    const { displayList, resources } = await renderDocument(document, { assets: PARITY_ASSETS });
    const liveObjects = new Set();
    const skia = trackObjects(resources.skia, liveObjects);
    const drawLabel = () => {
      encodeLabelImage(skia, displayList, { format: 'png', dpi: 72 });
      rasterizeShadow(skia, displayList.items[0].nodes, { x: 0, y: 0, w: 10, h: 10 }, { blur: 1, color: '#000000' });
    };
    drawLabel();
    expect(liveObjects.size).toBeGreaterThan(0);
    liveObjects.clear();

    drawLabel();

    expect([...liveObjects].map((object) => object.__typename__)).toEqual([]);
  },
);
