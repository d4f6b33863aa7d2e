import common from './common.json';
import library from './library.json';
import sync from './sync.json';
import newLabel from './newLabel.json';
import gallery from './gallery.json';
import editor from './editor.json';
import inspector from './inspector.json';
import layers from './layers.json';
import data from './data.json';
import layout from './layout.json';
import preview from './preview.json';
import diagnostics from './diagnostics.json';
import output from './output.json';
import scan from './scan.json';
import paywall from './paywall.json';
import settings from './settings.json';
import symbols from './symbols.json';
import layerNames from './layerNames.json';
import home from './templates/home.json';
import business from './templates/business.json';
import shipping from './templates/shipping.json';
import food from './templates/food.json';
import events from './templates/events.json';
import industrial from './templates/industrial.json';
import pro from './templates/pro.json';

export default {
  common,
  library,
  sync,
  newLabel,
  gallery,
  editor,
  inspector,
  layers,
  data,
  layout,
  preview,
  diagnostics,
  output,
  scan,
  paywall,
  settings,
  symbols,
  layerNames,
  templateNames: { ...home, ...business, ...shipping, ...food, ...events, ...industrial, ...pro },
};
