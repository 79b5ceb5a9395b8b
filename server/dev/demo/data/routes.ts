import type { AccountKey } from './accounts.ts';
import type { City, StaffRole } from './company.ts';

/** How the tables name a location: its account's short name and its own name, or storage. */
export type SiteKey = `${AccountKey}/${string}` | 'warehouse' | 'van';

type Stop = [
  account: AccountKey,
  name: string,
  street: string,
  city: City,
  lat: number,
  lng: number,
];

export interface Route {
  name: string;
  driver: StaffRole;
  lastDrivenWorkdaysAgo: number;
  stops: Stop[];
}

export const WAREHOUSE = {
  name: 'SoDo warehouse',
  address: '3420 4th Ave S',
  city: 'Seattle',
  county: 'King',
  state: 'WA',
  notes: 'Returns go on the rack by door 2 until they have been cleaned and tested.',
  lat: 47.5728,
  lng: -122.3288,
};

export const VAN = { name: 'Service van', isVehicle: true };

export const ROUTES: Route[] = [
  {
    name: 'Downtown',
    driver: 'driver',
    lastDrivenWorkdaysAgo: 1,
    stops: [
      ['gull', 'Pike Street', '214 Pike St', 'Seattle', 47.6096, -122.3384],
      ['meridian', 'Lobby bar', '1418 4th Ave', 'Seattle', 47.6098, -122.3362],
      ['ashworth', '31st floor kitchen', '1326 3rd Ave', 'Seattle', 47.6083, -122.3364],
      ['etoile', 'Union Street', '118 Union St', 'Seattle', 47.6081, -122.3386],
      ['tidewrack', 'Western Avenue', '1016 Western Ave', 'Seattle', 47.6046, -122.3374],
      ['kestrel', 'Head office', '812 5th Ave', 'Seattle', 47.6054, -122.3305],
      ['cobble', 'Pioneer Square', '308 1st Ave S', 'Seattle', 47.5997, -122.334],
      ['foundry', 'Occidental', '412 Occidental Ave S', 'Seattle', 47.5988, -122.3327],
      ['lantern', 'King Street', '618 S King St', 'Seattle', 47.5985, -122.3256],
    ],
  },
  {
    name: 'Capitol Hill',
    driver: 'editor',
    lastDrivenWorkdaysAgo: 2,
    stops: [
      ['stitch', 'East Pine', '726 E Pine St', 'Seattle', 47.6154, -122.3226],
      ['gull', 'Broadway', '332 Broadway E', 'Seattle', 47.6217, -122.3207],
      ['marginalia', '15th Avenue', '418 15th Ave E', 'Seattle', 47.6226, -122.3125],
      ['pinata', '12th Avenue', '1426 12th Ave', 'Seattle', 47.6136, -122.3166],
      ['alder', 'First Hill clinic', '1118 Madison St', 'Seattle', 47.61, -122.3244],
      ['owl', 'Jefferson Street', '1312 E Jefferson St', 'Seattle', 47.6063, -122.315],
      ['buna', 'Cherry Street', '2614 E Cherry St', 'Seattle', 47.6081, -122.2983],
      ['nonna', 'Madison Valley', '2816 E Madison St', 'Seattle', 47.6235, -122.2962],
    ],
  },
  {
    name: 'Lake Union and Queen Anne',
    driver: 'scanner',
    lastDrivenWorkdaysAgo: 3,
    stops: [
      ['tinsel', 'Belltown', '2324 2nd Ave', 'Seattle', 47.6144, -122.3461],
      ['kestrel', 'Westlake annex', '326 Westlake Ave N', 'Seattle', 47.6217, -122.3382],
      ['helix', 'Staff commons', '524 Fairview Ave N', 'Seattle', 47.6238, -122.334],
      ['floatplane', 'Eastlake', '2238 Eastlake Ave E', 'Seattle', 47.6393, -122.3257],
      ['marquee', 'Breakfast room', '118 Roy St', 'Seattle', 47.6256, -122.3546],
      ['counterweight', 'Uptown', '514 Queen Anne Ave N', 'Seattle', 47.6237, -122.3565],
      ['counterweight', 'Top of the hill', '2112 Queen Anne Ave N', 'Seattle', 47.6376, -122.3567],
      ['bluff', 'Magnolia Village', '3218 W McGraw St', 'Seattle', 47.6397, -122.3993],
    ],
  },
  {
    name: 'Ballard and Fremont',
    driver: 'driver',
    lastDrivenWorkdaysAgo: 4,
    stops: [
      ['drawbridge', 'Fremont', '3416 Fremont Ave N', 'Seattle', 47.6501, -122.3496],
      ['spoke', 'Leary Way', '4312 Leary Way NW', 'Seattle', 47.6593, -122.3646],
      ['netshed', 'Ballard Avenue', '5218 Ballard Ave NW', 'Seattle', 47.6657, -122.3822],
      ['soren', 'Market Street', '2226 NW Market St', 'Seattle', 47.6688, -122.3858],
      ['orchard', 'Greenwood', '8412 Greenwood Ave N', 'Seattle', 47.6902, -122.3551],
      ['muller', 'Phinney Ridge', '6118 Phinney Ave N', 'Seattle', 47.6737, -122.3541],
      ['paddle', 'Green Lake', '7114 Woodlawn Ave NE', 'Seattle', 47.6799, -122.3247],
      ['gull', 'Wallingford', '1816 N 45th St', 'Seattle', 47.6615, -122.3355],
    ],
  },
  {
    name: 'North End',
    driver: 'scanner',
    lastDrivenWorkdaysAgo: 5,
    stops: [
      ['thesis', 'The Ave', '4226 University Way NE', 'Seattle', 47.659, -122.313],
      [
        'institute',
        'Reading room and conference pantry, second floor of the east wing',
        '4518 15th Ave NE',
        'Seattle',
        47.6619,
        -122.3117,
      ],
      ['ravine', 'Ravenna', '2114 NE 65th St', 'Seattle', 47.6759, -122.3044],
      ['maple', 'Northgate', '10612 5th Ave NE', 'Seattle', 47.7062, -122.323],
      ['pho', 'Lake City', '12516 Lake City Way NE', 'Seattle', 47.7198, -122.2949],
      ['maple', 'Shoreline', '17812 Aurora Ave N', 'Shoreline', 47.7582, -122.3454],
      ['ferry', 'Main Street', '312 Main St', 'Edmonds', 47.8112, -122.3797],
      ['lanes', 'Snack bar', '5814 196th St SW', 'Lynnwood', 47.821, -122.3118],
    ],
  },
  {
    name: 'South and West Seattle',
    driver: 'editor',
    lastDrivenWorkdaysAgo: 6,
    stops: [
      ['propwash', 'Georgetown', '5812 Airport Way S', 'Seattle', 47.5503, -122.3182],
      ['kubo', 'Beacon Hill', '2718 Beacon Ave S', 'Seattle', 47.5788, -122.3114],
      ['orchard', 'Columbia City', '4862 Rainier Ave S', 'Seattle', 47.5577, -122.2847],
      ['estrella', 'South Park', '8518 14th Ave S', 'Seattle', 47.5268, -122.3147],
      ['junction', 'Alaska Junction', '4536 California Ave SW', 'Seattle', 47.562, -122.3866],
      ['cobble', 'Admiral', '2612 California Ave SW', 'Seattle', 47.5804, -122.3863],
      ['sandbar', 'Alki', '2726 61st Ave SW', 'Seattle', 47.5781, -122.4112],
    ],
  },
  {
    name: 'Bellevue and Issaquah',
    driver: 'driver',
    lastDrivenWorkdaysAgo: 7,
    stops: [
      ['glasswing', 'Bellevue tower', '520 108th Ave NE', 'Bellevue', 47.6149, -122.196],
      ['larkspur', 'Lobby café', '10618 NE 8th St', 'Bellevue', 47.6176, -122.1984],
      ['creperie', 'Old Bellevue', '10216 Main St', 'Bellevue', 47.6103, -122.2037],
      ['meridian', 'Bellevue lounge', '318 112th Ave NE', 'Bellevue', 47.613, -122.1904],
      ['motors', 'Customer lounge', '13418 NE 20th St', 'Bellevue', 47.6283, -122.161],
      ['summit', 'Crossroads branch', '1214 156th Ave NE', 'Bellevue', 47.6209, -122.1319],
      ['alder', 'Factoria clinic', '3712 Factoria Blvd SE', 'Bellevue', 47.5772, -122.169],
      ['trailhead', 'Front Street', '162 Front St N', 'Issaquah', 47.5318, -122.0362],
    ],
  },
  {
    name: 'Kirkland and Redmond',
    driver: 'scanner',
    lastDrivenWorkdaysAgo: 8,
    stops: [
      ['regatta', 'Central Way', '214 Central Way', 'Kirkland', 47.6772, -122.2052],
      ['gull', 'Kirkland', '518 6th St S', 'Kirkland', 47.6712, -122.1963],
      ['totem', 'Waiting room', '12312 120th Ave NE', 'Kirkland', 47.7112, -122.1799],
      ['slough', 'Main Street', '10116 Main St', 'Bothell', 47.7602, -122.2046],
      ['velodrome', 'Cleveland Street', '16318 Cleveland St', 'Redmond', 47.6733, -122.1224],
      ['pixel', 'Studio kitchen', '8614 154th Ave NE', 'Redmond', 47.6797, -122.1347],
      ['glasswing', 'Redmond campus', '4214 148th Ave NE', 'Redmond', 47.6482, -122.1427],
      ['chai', 'Overlake', '15126 NE 24th St', 'Redmond', 47.6317, -122.1386],
    ],
  },
  {
    name: 'South County',
    driver: 'editor',
    lastDrivenWorkdaysAgo: 9,
    stops: [
      ['rivet', 'Park Avenue', '622 Park Ave N', 'Renton', 47.4932, -122.202],
      ['cedar', 'Third Street', '814 S 3rd St', 'Renton', 47.4798, -122.2061],
      ['summit', 'Tukwila branch', '412 Strander Blvd', 'Tukwila', 47.4565, -122.2532],
      ['freight', 'Dispatch office', '20412 72nd Ave S', 'Kent', 47.4192, -122.2436],
      ['depot', 'Meeker Street', '218 W Meeker St', 'Kent', 47.3815, -122.2353],
      ['layover', 'Breakfast bar', '18216 International Blvd', 'SeaTac', 47.4392, -122.2954],
      ['olde', 'Olde Burien', '914 SW 152nd St', 'Burien', 47.4669, -122.3462],
    ],
  },
];

export const VISIT_NOTES: Partial<Record<SiteKey, string>> = {
  'gull/Pike Street': 'Load zone in the alley, 30 minutes. Avoid the rush before 9.',
  'meridian/Lobby bar': 'Use the service entrance and sign in with security.',
  'ashworth/31st floor kitchen': 'Photo ID at the lobby desk. Freight elevator only.',
  'cobble/Pioneer Square': 'The brewer is in the basement, where there is no signal.',
  'alder/First Hill clinic': 'Staff lounge, level B1. Ask reception for a badge.',
  'helix/Staff commons': 'Visitors need an escort. Call the front desk a day ahead.',
  'soren/Market Street': 'Ring at the back door. The water filter is under the left sink.',
  'lanes/Snack bar': 'Often locked in the morning. Call before you drive out.',
  'sandbar/Alki': 'Closed for a remodel. Our equipment is in their back room.',
  'layover/Breakfast bar': 'Park behind the shuttle bay.',
};
