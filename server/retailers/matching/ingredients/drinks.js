/** Drinks that go into food. See index.js for what the fields mean. */

const RED_WINES = `merlot, shiraz, syrah, malbec, cabernet sauvignon, pinot noir, tempranillo, chianti,
  montepulciano, claret, primitivo, pinotage, sangiovese, beaujolais, carmenere`;
const WHITE_WINES = `sauvignon blanc, chardonnay, pinot grigio, chenin blanc, soave, muscadet, picpoul,
  albarino, viognier, verdejo, chablis`;

// prettier-ignore
export const ALCOHOL = {
  allow: '<drinks> dry',
  second: '<cupboard> <fresh> tinned glass',
  refuse: '<solid> <made> lowsugar lowfat set',
  anyOrder: true,
  // Labels are mostly names of places and makers, so unknown words raise little doubt.
  openNames: true,
  each: 'vodka, tequila, calvados, sake, kirsch',
  entries: {
    'red wine': { sold: RED_WINES, allow: 'red wine fruity', refuse: 'white pink sweet tonic' },
    'white wine': { sold: WHITE_WINES, allow: 'white wine crisp fruity', refuse: 'red pink sweet zinfandel' },
    wine: { only: 'red wine, white wine', allow: 'fruity crisp' },
    'prosecco, sparkling wine': { sold: 'cava', allow: 'sparkling wine white', refuse: 'pink' },
    champagne: { allow: 'sparkling wine' },
    sherry: { allow: 'wine cream pale' },
    'dry sherry, fino sherry': { sold: 'manzanilla sherry, amontillado, fino', allow: 'wine sherry', refuse: 'sweet' },
    port: { only: 'ruby port, tawny port, vintage port', allow: 'wine' },
    marsala: { allow: 'wine' },
    madeira: { allow: 'wine' },
    vermouth: { allow: 'martini white' },
    'brandy, cognac': { sold: 'armagnac', allow: 'brandy cognac' },
    rum: { allow: 'dark white golden gold caribbean jamaican', second: 'spiced' },
    whisky: { allow: 'scotch blended blend malt' },
    bourbon: { allow: 'whisky' },
    gin: { refuse: 'pink sloe' },
    amaretto: { allow: 'liqueur' },
    'orange liqueur, cointreau, triple sec, grand marnier': { allow: 'liqueur orange' },
    cider: { allow: 'apple tinned', refuse: 'dark red' },
    'beer, lager': { allow: 'beer lager pilsner tinned', refuse: 'root' },
    ale: { allow: 'beer golden tinned' },
    'stout, guinness': { allow: 'beer stout tinned' },
  },
};

// prettier-ignore
export const SOFT_DRINKS = {
  allow: '<drinks> tinned',
  each: 'lemonade, cola, tonic water, soda water, ginger beer, ginger ale, coconut water, elderflower cordial',
  entries: {
    'orange juice': { allow: 'concentrate squeezed pressed bit longlife fruit' },
    'apple juice': { allow: 'concentrate pressed cloudy longlife fruit' },
    'water, still water': { only: 'still water', instead: 'water', allow: 'spring mineral' },
    'ice, ice cube': { only: 'ice cube', allow: 'frozen' },
    'sparkling water': { allow: 'spring mineral' },
    'coffee, ground coffee': { only: 'ground coffee', instead: 'instant coffee, coffee', allow: 'roast roasted blend', refuse: '<liquid> pod' },
    'instant coffee, espresso powder, instant espresso': { allow: 'granule roast roasted blend gold powder coffee', refuse: '<liquid> pod' },
    'tea, tea bag': { only: 'tea bag', instead: 'tea', allow: 'breakfast black blend gold red', refuse: '<liquid> green' },
  },
};
