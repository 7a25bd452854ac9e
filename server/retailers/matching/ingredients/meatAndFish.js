/** Meat and fish. See index.js for what the fields mean. */

const RAW = {
  second: '<cupboard>',
  refuse: 'slice sliced sweet hot snack readytoeat <liquid>',
  tooSmall: 100,
};

// prettier-ignore
export const MEAT = {
  ...RAW,
  allow: 'aberdeen angus hereford',
  each: `chicken liver, lamb shank, lamb liver, duck leg, pheasant, rabbit, poussin, oxtail, haggis,
    black pudding`,
  entries: {
    'chicken, whole chicken': { only: 'whole chicken', instead: 'chicken breast, chicken thigh, chicken', allow: 'fillet roasting', least: 250 },
    'chicken breast, chicken fillet': { allow: 'fillet portion breast', least: 250 },
    'chicken thigh': { allow: 'fillet' },
    'boneless chicken thigh, chicken thigh fillet': { allow: 'fillet', refuse: 'bonein' },
    'chicken drumstick': {},
    'chicken leg': { allow: 'quarter portion' },
    'chicken wing': {},
    'chicken mince': { allow: 'breast thigh' },
    turkey: { allow: 'breast steak fillet diced crown', least: 250 },
    'turkey mince': { allow: 'breast thigh' },
    duck: { allow: 'breast leg fillet portion' },
    'duck breast': { allow: 'fillet portion' },
    'beef mince, steak mince, mince': { only: 'beef mince, steak mince', allow: 'steak lowfat' },
    'beef, stewing beef, braising steak, stewing steak, diced beef, braising beef, casserole steak, chuck steak': { only: 'diced beef, braising steak, stewing steak, stewing beef, casserole steak, casserole beef', instead: 'beef', allow: 'beef steak diced braising stewing casserole', second: 'joint roasting', least: 250 },
    'steak, beef steak': { only: 'rump steak, sirloin steak, ribeye steak, beef steak', allow: 'beef frying' },
    'sirloin steak, sirloin': { allow: 'beef steak' },
    'rump steak': { allow: 'beef' },
    'ribeye steak, ribeye': { allow: 'beef steak' },
    'fillet steak, beef fillet': { allow: 'beef steak' },
    'beef brisket, brisket': { allow: 'beef joint roasting' },
    'beef joint, roasting beef, beef topside, topside': { allow: 'beef joint roasting topside silverside' },
    lamb: { allow: 'diced leg shoulder steak joint half neck fillet', least: 250 },
    'lamb mince': { allow: 'lowfat' },
    'lamb chop, lamb cutlet': { allow: 'loin' },
    'lamb shoulder': { allow: 'joint half' },
    'lamb leg': { allow: 'joint half', second: 'steak' },
    pork: { allow: 'diced leg shoulder steak joint loin fillet', least: 250 },
    'pork mince': { allow: 'lowfat' },
    'pork belly': { allow: 'joint slice strip' },
    'pork chop': { instead: 'pork loin steak', allow: 'loin' },
    'pork shoulder': { allow: 'joint', second: 'steak' },
    'pork loin': { allow: 'joint steak' },
    'pork fillet, pork tenderloin': { allow: 'fillet tenderloin' },
    'pork rib, spare rib': { allow: 'pork rack loin' },
    venison: { allow: 'steak diced game' },
    'sausage, pork sausage': { allow: 'pork cumberland', second: 'chipolata', refuse: 'mini', least: 250 },
    chipolata: { allow: 'pork sausage' },
    'sausage meat': { allow: 'pork' },
    meatball: { allow: 'beef pork' },
    'burger, beef burger': { only: 'beef burger', allow: 'steak quarter pounder' },
    gammon: { allow: 'joint steak smoked unsmoked' },
  },
};

// prettier-ignore
export const CURED_MEAT = {
  allow: 'slice sliced smoked unsmoked drycured cured pork',
  second: '<cupboard>',
  refuse: 'snack mini strip <liquid>',
  each: 'pepperoni, pastrami, nduja, mortadella, bresaola',
  entries: {
    bacon: { allow: 'back streaky rasher rindless', second: 'medallion lardon cooking', least: 160 },
    'lardon, bacon lardon': { instead: 'diced pancetta', allow: 'bacon' },
    pancetta: { allow: 'diced cubetti cube cubed lardon rasher' },
    chorizo: { allow: 'ring sausage diced iberico spicy sweet hot', second: 'slice sliced', least: 125 },
    'chorizo slice': { sold: 'sliced chorizo', instead: 'chorizo', allow: 'iberico spicy' },
    ham: { allow: 'cooked wafer roast wiltshire', second: 'honey breaded', refuse: 'chopped parma serrano' },
    'parma ham, prosciutto, prosciutto crudo': { sold: 'prosciutto parma', instead: 'serrano ham', allow: 'ham crudo parma', refuse: 'cotto' },
    'serrano ham, jamon serrano': { allow: 'ham jamon' },
    'corned beef': { allow: 'tinned <cupboard>', refuse: 'pork' },
    salami: { allow: 'milano napoli' },
  },
};

// prettier-ignore
export const FISH = {
  ...RAW,
  allow: 'fillet loin portion wild',
  isAlsoAFlavour: true,
  each: `cod, haddock, hake, pollock, coley, basa, plaice, sole, seabass, seabream, monkfish, halibut,
    swordfish, mackerel, kipper, lobster, clam, oyster, octopus`,
  entries: {
    salmon: { allow: 'sockeye', second: 'side', refuse: 'red pink' },
    'smoked salmon': { allow: 'slice sliced readytoeat', second: 'trimming hot fillet', tooSmall: 0 },
    trout: { allow: 'rainbow loch sea' },
    'white fish, fish': { sold: 'cod, haddock, pollock, hake, coley, basa', only: 'white fish', allow: 'frozen white fish' },
    'tuna steak, fresh tuna': { only: 'tuna steak', allow: 'yellowfin', refuse: '<cupboard>' },
    'prawn, shrimp': { only: 'prawn', allow: 'king tiger cooked peeled coldwater frozen readytoeat' },
    'king prawn, tiger prawn': { allow: 'king tiger cooked peeled frozen readytoeat', second: 'black' },
    mussel: { allow: 'rope inshell', second: 'cooked meat', tooSmall: 0 },
    scallop: { allow: 'king queen frozen roeless' },
    'squid, calamari': { allow: 'ring tube frozen' },
    'fish finger': { allow: 'cod haddock pollock frozen breaded omega' },
    crab: { allow: 'white brown', second: 'tinned dressed lump', tooSmall: 0 },
    'seafood, mixed seafood': { allow: 'mix selection mixed cooked frozen' },
  },
};

// prettier-ignore
export const TINNED_FISH = {
  allow: 'tinned fillet',
  entries: {
    tuna: { allow: 'chunk flake', second: 'steak <fresh>' },
    anchovy: { allow: 'salted' },
    sardine: {},
  },
};
