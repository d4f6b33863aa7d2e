import type { SpotLayer } from '../document/schema';

/** The colour in which the canvas and Preview show each kind of spot layer. White ink must show on white paper. */
export const SPOT_TINTS: Record<SpotLayer['kind'], string> = {
  dieline: '#ec008c',
  white: '#d9d2ee',
  varnish: '#8ec5fc',
  foil: '#dcb563',
};
