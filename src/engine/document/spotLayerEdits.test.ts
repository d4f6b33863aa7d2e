import { buildDocument } from '../../../test/support/documents';
import { sortElements } from './elementEdits';
import {
  addSpotLayer,
  copyElementToLayer,
  removeSpotLayer,
  removeSpotLayerWithElements,
  renameSpotLayer,
} from './spotLayerEdits';

const document = buildDocument({
  spotLayers: [
    { id: 'white', kind: 'white', name: 'White ink' },
    { id: 'foil', kind: 'foil', name: 'Foil' },
  ],
  elements: [{ type: 'shape' }, { type: 'text', x: 4, y: 6, rotation: 15 }, { type: 'shape', layer: 'foil' }],
});

function listElementLayers({ elements }) {
  return sortElements(elements).map(({ id, layer }) => `${id}: ${layer}`);
}

describe('addSpotLayer', () => {
  it('numbers a second layer of the same name', () => {
    expect(addSpotLayer(document, { id: 'new', kind: 'foil', name: 'Foil' }).spotLayers[2].name).toBe('Foil 2');
  });
});

describe('renameSpotLayer', () => {
  it('changes only the named layer', () => {
    expect(renameSpotLayer(document, 'foil', 'Gold').spotLayers.map(({ name }) => name)).toEqual(['White ink', 'Gold']);
  });

  it('returns the document itself for an unchanged name', () => {
    expect(renameSpotLayer(document, 'foil', 'Foil')).toBe(document);
  });
});

describe('removing a spot layer', () => {
  it('moves its elements to the artwork', () => {
    expect(listElementLayers(removeSpotLayer(document, 'foil'))).toEqual([
      'element-0: art',
      'element-1: art',
      'element-2: art',
    ]);
  });

  it('deletes its elements on request', () => {
    expect(listElementLayers(removeSpotLayerWithElements(document, 'foil'))).toEqual([
      'element-0: art',
      'element-1: art',
    ]);
  });
});

describe('copyElementToLayer', () => {
  const copyText = (layer) => copyElementToLayer(document, document.elements[1], { id: 'copy', layer });

  it('puts a white ink copy directly behind the original', () => {
    expect(listElementLayers(copyText('white'))).toEqual([
      'element-0: art',
      'copy: white',
      'element-1: art',
      'element-2: foil',
    ]);
  });

  it('puts a foil copy directly in front of the original', () => {
    expect(listElementLayers(copyText('foil'))).toEqual([
      'element-0: art',
      'element-1: art',
      'copy: foil',
      'element-2: foil',
    ]);
  });

  it('keeps the copy in register', () => {
    expect(copyText('foil').elements.find(({ id }) => id === 'copy')).toMatchObject({ x: 4, y: 6, rotation: 15 });
  });
});
