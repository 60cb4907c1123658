import * as backup from './backup';
import * as cabinet from './cabinet';
import * as lab from './lab';
import * as lists from './lists';
import * as map from './map';
import * as medicines from './medicines';
import * as more from './more';
import * as symptoms from './symptoms';

const AREAS = [map, medicines, lists, cabinet, backup, lab, more, symptoms];

/** Each route's name, with a function that loads its screen when first shown. */
export const SCREENS = Object.assign({}, ...AREAS.map(area => area.screens));

/** Components that draw nothing, and act on what opens the app. */
export const LISTENERS = AREAS.flatMap(area => area.listeners ?? []);

/** Components that draw nothing, and keep something up to date once the map has had its start. */
export const KEEPERS = AREAS.flatMap(area => area.keepers ?? []);
