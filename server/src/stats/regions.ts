import type { Nation } from '../ingest/schemas.ts';

export const UNKNOWN_REGION = 'No postcode';
/** A register also lists firms whose address is in another nation. */
export const OTHER_REGION = 'Elsewhere';

/** Returns the Northern Irish postcode districts in the inclusive `ranges`, separated by spaces. */
function listDistricts(...ranges: [first: number, last: number][]): string {
  return ranges
    .flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_value, index) => `BT${first + index}`),
    )
    .join(' ');
}

/**
 * Each region's postcode areas, or districts in Northern Ireland, which is one area. Postcodes
 * ignore boundaries, so an area belongs to the region that holds most of it, and an area on a
 * national border appears under both nations.
 */
const REGION_PREFIXES: Record<Nation, Record<string, string>> = {
  ENG: {
    'North East': 'DH DL NE SR TS',
    'North West': 'BB BL CA CH CW FY L LA M OL PR SK WA WN',
    'Yorkshire and the Humber': 'BD DN HD HG HU HX LS S WF YO',
    'East Midlands': 'DE LE LN NG NN',
    'West Midlands': 'B CV DY HR ST SY TF WR WS WV',
    'East of England': 'AL CB CM CO IP LU NR PE SG SS WD',
    London: 'BR CR E EC EN HA IG N NW RM SE SM SW TW UB W WC',
    'South East': 'BN CT DA GU HP KT ME MK OX PO RG RH SL SO TN',
    'South West': 'BA BH BS DT EX GL PL SN SP TA TQ TR',
  },
  SCO: {
    'Highlands and Islands': 'HS IV KW ZE',
    'North East': 'AB',
    'Tayside and Fife': 'DD KY PH',
    'Forth Valley': 'FK',
    'Edinburgh and Lothians': 'EH',
    'Glasgow and the West': 'G ML PA',
    'Ayrshire and the South': 'DG KA TD',
  },
  WAL: {
    'North Wales': 'CH LL',
    'Mid Wales': 'LD SY',
    'South West Wales': 'SA',
    'Cardiff and the Valleys': 'CF',
    'South East Wales': 'NP',
  },
  NI: {
    Belfast: listDistricts([1, 17]),
    Antrim: listDistricts([27, 29], [36, 44], [53, 54], [56, 58]),
    Armagh: listDistricts([35, 35], [60, 67]),
    Down: listDistricts([18, 26], [30, 34]),
    Fermanagh: listDistricts([74, 74], [92, 94]),
    'Derry/Londonderry': listDistricts([45, 49], [51, 52], [55, 55]),
    Tyrone: listDistricts([68, 71], [75, 82]),
  },
};

/** Maps a postcode area, or a Northern Irish district, to its region in `nation`. */
export function getRegionsByPrefix(nation: Nation): Record<string, string> {
  return Object.fromEntries(
    Object.entries(REGION_PREFIXES[nation]).flatMap(([region, prefixes]) =>
      prefixes.split(' ').map((prefix) => [prefix, region]),
    ),
  );
}
