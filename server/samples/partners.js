import { fileURLToPath } from 'node:url';

const areas = (...regions) => regions.join(' ').split(' ');

const LONDON = 'E EC N NW SE SW W WC BR CR DA EN HA IG KT RM SM TW UB WD';
const SOUTH = 'AL BA BH BN BS CB CM CO CT GL GU HP LU ME MK OX PO RG RH SG SL SN SO SP SS TN';
const MIDLANDS = 'B CV DE DY LE LN NG NN ST TF WR WS WV';
const NORTH = 'BB BD BL CH DH DL DN FY HD HG HU HX L LS M NE OL PR S SK SR TS WA WF WN YO';
const CENTRAL_SCOTLAND = 'EH FK G KY ML';
const SOUTH_WALES = 'CF NP SA';

/**
 * Invented supermarkets that deliver nothing. `postcodeAreas` holds the letters that begin a
 * postcode, or null for the whole UK. Slot prices run from the quietest hour to the busiest.
 */
export const SAMPLE_PARTNERS = [
  {
    id: 'tumblewick',
    name: 'Tumblewick Stores',
    description: 'A full range at everyday prices, across the UK.',
    postcodeAreas: null,
    slotPricesPence: [150, 300, 450, 600],
  },
  {
    id: 'dabbermill',
    name: 'Dabbermill Foods',
    description: 'Fewer lines at lower prices, in larger towns and cities.',
    postcodeAreas: areas(LONDON, MIDLANDS, NORTH, CENTRAL_SCOTLAND, SOUTH_WALES),
    slotPricesPence: [100, 250, 350, 500],
    smallBasket: { underPence: 4000, chargePence: 300 },
  },
  {
    id: 'fernwhistle',
    name: 'Fernwhistle Larder',
    description: 'More organic and speciality food, in London and the south.',
    postcodeAreas: areas(LONDON, SOUTH),
    slotPricesPence: [200, 400, 550, 700],
    smallBasket: { underPence: 5000, chargePence: 500 },
  },
].map((partner) => ({
  ...partner,
  catalogueFile: fileURLToPath(new URL(`catalogues/${partner.id}.csv`, import.meta.url)),
}));
