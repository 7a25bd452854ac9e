/** Evidence in a name that a product comes from an animal. */

export const MEAT_OR_FISH = `meat chicken beef pork lamb mutton veal turkey duck goose venison rabbit
  pheasant partridge quail guineafowl grouse pigeon boar whiting turbot brill mullet snapper skate eel whitebait hoki poussin poultry game ox oxtail steak mince sirloin ribeye brisket
  bacon ham gammon lardon pancetta guanciale prosciutto serrano jamon chorizo salami pepperoni pastrami
  nduja mortadella bresaola sausage chipolata bratwurst frankfurter kabanos hotdog meatball burger haggis
  liver kidney lard suet dripping gelatine bone bovril spam pate carbonara fish fishcake seafood salmon
  tuna cod haddock hake pollock coley basa plaice sole seabass seabream bream trout mackerel sardine
  pilchard herring kipper anchovy monkfish halibut swordfish tilapia prawn shrimp scampi crab lobster
  langoustine crayfish mussel clam cockle oyster scallop squid calamari octopus caviar bonito dashi
  worcestershire`;

export const DAIRY_OR_EGG = `milk buttermilk butter allbutter ghee cream creme icecream yoghurt kefir skyr
  quark fromage custard whey cheese cheesy cheddar parmesan parmigiano padano pecorino mozzarella burrata
  feta halloumi paneer ricotta mascarpone brie camembert stilton gorgonzola roquefort gruyere emmental
  comte gouda edam manchego taleggio wensleydale leicester philadelphia egg yolk mayonnaise aioli
  hollandaise meringue honey pesto tzatziki raita brioche croissant naan quiche cheesecake coleslaw
  elmlea`;

/** Phrases that only sound like an animal product. */
export const PLANTS_AFTER_ALL = new RegExp(
  [
    '(?:coconut|oat|soya?|almond|rice|cashew|hazelnut|hemp|pea) (?:milk|cream|yoghurt)',
    '(?:peanut|almond|cashew|nut|cocoa|cacao|shea|apple|seed) butter',
    'oyster mushroom|crab apple|cream (?:cracker|soda|sherry)|honey ?dew|butter (?:lettuce|leaf)',
    '(?:cauliflower|celeriac|tofu|mushroom|soya?|bean|vegetable) (?:steak|mince|burger|suet|sausage)',
    'mince (?:garlic|ginger|chilli|pie)|burger (?:bun|roll|bap|relish)|steak (?:chip|seasoning)',
    '(?:duck|goose|quail)(?= egg)|(?:happy egg)(?= co)',
  ].join('|'),
  'g',
);

/** Dairy that goes unnamed. */
export const HIDDEN_DAIRY = /\bwhite (?:\w+ )?chocolate\b|\bfresh (?:pasta|tagliatelle|lasagne)\b/;
