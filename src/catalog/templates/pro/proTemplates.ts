import type { Template } from '../template';
import { addressMerge } from './addressMerge';
import { binLocations } from './binLocations';
import { clearFilmGin } from './clearFilmGin';
import { coffeeSubscription } from './coffeeSubscription';
import { conferenceBadge } from './conferenceBadge';
import { decoChocolate } from './decoChocolate';
import { deliCounter } from './deliCounter';
import { festivalPass } from './festivalPass';
import { foilSake } from './foilSake';
import { garmentTag } from './garmentTag';
import { limitedEdition } from './limitedEdition';
import { merchandiseShelf } from './merchandiseShelf';
import { mooncakeSeal } from './mooncakeSeal';
import { nurseryTag } from './nurseryTag';
import { nutritionRange } from './nutritionRange';
import { packingList } from './packingList';
import { perfumeOval } from './perfumeOval';
import { ratingPlate } from './ratingPlate';
import { reserveWine } from './reserveWine';
import { spiceSet } from './spiceSet';
import { ssccPallet } from './ssccPallet';
import { supplementFacts } from './supplementFacts';
import { varnishBeer } from './varnishBeer';
import { weddingPlaceCard } from './weddingPlaceCard';

export const PRO_TEMPLATES: readonly Template[] = [
  reserveWine,
  clearFilmGin,
  decoChocolate,
  foilSake,
  perfumeOval,
  mooncakeSeal,
  varnishBeer,
  weddingPlaceCard,
  festivalPass,
  garmentTag,
  coffeeSubscription,
  spiceSet,
  conferenceBadge,
  nurseryTag,
  limitedEdition,
  merchandiseShelf,
  nutritionRange,
  supplementFacts,
  addressMerge,
  ratingPlate,
  deliCounter,
  binLocations,
  ssccPallet,
  packingList,
];
