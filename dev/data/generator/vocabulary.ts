import type { ItemKind } from '@yardbook/core/inventory/schema';

function splitList(text: string): string[] {
  return text.split(',').map((entry) => entry.trim());
}

export const ROAD_NAMES =
  splitList(`ATSF, B&O, BN, BNSF, C&O, CB&Q, CN, CNW, CP, CR, CSX, D&H, DRGW,
  EL, GN, IC, KCS, L&N, MILW, MKT, MP, N&W, NKP, NP, NS, NYC, ÖBB, PRR, RDG, RI, SOO, SOU, SP, UP, WP`);

export const LOCOMOTIVE_MODELS =
  splitList(`AC4400CW, C-424, C44-9W, CF7, E8A, ES44AC, F3A, F7A, F40PH,
  FA-1, GP7, GP9, GP30, GP35, GP38-2, GP40, H-16-44, MP15DC, PA-1, RS-3, RS-11, S-2, SD9, SD40-2, SD45,
  SD70ACe, SW7, SW1500, U25B, U30C, 2-8-0 Consolidation, 2-8-2 Mikado, 4-6-2 Pacific, 4-8-4 Northern`);

export const MANUFACTURERS = splitList(`Accurail, Athearn, Atlas, Bachmann, Bowser, Broadway,
  InterMountain, Kadee, Kato, Märklin, Rapido, Roco, ScaleTrains, Tangent, Walthers`);

export const DECODERS = splitList(`Digitrax DH166, ESU LokPilot 5, ESU LokSound 5, NCE D13,
  SoundTraxx Tsunami2, TCS WOW121`);

export const CAR_TYPES = splitList(`Autorack, Boxcar, Caboose, Centerbeam, Coach, Coil car,
  Covered hopper, Flatcar, Gondola, Hopper, Reefer, Stock car, Tank car, Well car`);

export const LOADS = splitList(`Auto parts, Ballast, Canned goods, Cement, Coal, Corn syrup, Feed,
  Fertilizer, Fuel oil, Grain, Lumber, Machinery, Paper, Pipe, Plywood, Produce, Sand, Scrap, Steel`);

export const STORAGE_LOCATIONS =
  splitList(`Attic, Basement closet, Club layout, Display case, Drawer 1,
  Drawer 2, Drawer 3, Garage, Scenery bin, Shelf A, Shelf B, Toolbox, Train room, Workbench`);

export const CATEGORIES =
  splitList(`Adhesives, Books, Couplers, DCC, Decals, Detail parts, Figures, Kits,
  Lighting, Paint, Scenery, Signals, Tools, Track, Vehicles, Wheels, Wiring`);

export const ITEM_NAMES: Record<ItemKind, string[]> = {
  RollingStock: splitList(
    'boxcar kit, caboose kit, hopper 3-pack, tank car, passenger coach, flatcar with load',
  ),
  Structure: splitList(
    'grain elevator, depot, engine house, water tank, truss bridge, corner café, sawmill',
  ),
  Electronics: splitList(
    'sound decoder, switch machine, block detector, throttle, booster, LED strip, speaker',
  ),
  Tool: splitList(
    'track gauge, rail nipper, pin vise, airbrush, soldering iron, coupler gauge, razor saw',
  ),
  Scenery: splitList(
    'static grass, fine ballast, pine trees, rock mold, coarse turf, plaster cloth, backdrop',
  ),
  Other: splitList(
    'couplers, metal wheelsets, flex track, turnout, rail joiners, decal set, cork roadbed',
  ),
};

export const ITEM_VARIANTS = splitList(`assembled, bulk pack, HO, limited run, new in box, opened,
  second-hand, undecorated, weathered, 12 pieces`);

export const TOWN_PREFIXES =
  splitList(`Alder, Bear, Black, Cedar, Clear, Copper, Eagle, Elk, Fox, Granite,
  Iron, Maple, Mill, Oak, Pine, Red, Silver, Stone, Willow, Wolf`);

export const TOWN_SUFFIXES =
  splitList(`Bend, Bluff, Canyon, Creek, Crossing, Falls, Flats, Gap, Grove,
  Harbor, Hill, Junction, Lake, Mine, Ridge, Springs, Summit, Valley, Yard`);

export const STRUCTURES = splitList(`Depot, Engine house, Feed mill, Freight house, Fuel dealer,
  Interlocking tower, Lumber yard, Packing shed, Stock pen, Water tank`);

export const DEVICES = splitList(`Block signal, Booster, Crossing flashers, Occupancy detector,
  Switch machine, Uncoupling magnet`);

export const JOB_TYPES = splitList('Drag, Express, Extra, Local, Switcher, Transfer, Turn');

export const STEP_ACTIONS = splitList('Pick up, Set out, Spot, Pull, Weigh, Run around, Inspect');

export const SERVICE_ACTIONS = splitList(`Adjust coupler height, Clean wheels, Fit metal wheels,
  Grease gears, Install decoder, Oil bearings, Repair handrails, Replace headlight, Weather`);

export const NOTES =
  splitList(`Bought at the spring swap meet., Original box and paperwork included.,
  Derails on curves under 22 in., Lightly weathered with chalks., One stirrup step is missing.,
  Renumbered with decals., On loan to the club until fall., 10% off with the club discount.`);
