/** Words that describe a product, by how much they change what it is. */
import { PREPARED } from '../../../../core/needTerm.js';

/** No change: origin, grade, size, packaging and sales talk. */
export const PLAIN = `the a an and of de di du la le el by from on at per our my n s x approx
  approximately min minimum typically average avg weight class size grade type no each ea loose
  single pack pk packet bag bagged box boxed bottle carton tub pouch punnet tray net sleeve block
  wedge multipack twin twinpack family sharing bumper dozen refill drum glass squeezy squeezable
  squeeze top down easy resealable large larger medium small smaller extra very big giant jumbo xl
  standard regular mixedsize whole fresh freshly chilled natural naturally pure purely real
  original classic traditional authentic genuine organic organically fairtrade freerange
  outdoorbred cornfed grassfed barn caged farmed reared bred grown slower higher welfare assured
  rspca msc asc pdo dop pgi igp aop doc docg responsibly sustainably sourced caught line hand
  picked selected select choice quality premium luxury finest best special speciality deluxe
  superior ultimate signature exceptional irresistible collection reserve heritage artisan gourmet
  value basic essential everyday saver budget economy simply just only wonky imperfect perfectly
  perfect good great tasty delicious lovely super rich smooth creamy juicy tender succulent
  crunchy firm fine finely thick thickly thin thinly mild mellow mature matured aged vintage ripe
  ripened seasonal season washed unwashed trimmed untrimmed unwaxed seedless boneless skinless
  bonein skinon lean raw uncooked untreated unrefined unbleached stoneground pasteurised
  unpasteurised homogenised unhomogenised filtered unfiltered fullfat plain cut pitted halal
  kosher ingredient cook cooking cookery home homemade house farm farmhouse farmer country garden
  orchard valley market harvest field meadow dairy bakery kitchen pantry larder food co company
  brand range deli day week month year old ready use made british english scottish welsh irish
  cornish devon somerset dorset suffolk norfolk kent kentish yorkshire lincolnshire hampshire
  shetland orkney jersey guernsey west northern north south uk european continental french italian
  italiano spanish greek dutch danish german swiss belgian polish portuguese turkish cypriot
  sicilian tuscan modena normandy brittany norwegian icelandic alaskan canadian atlantic pacific
  californian australian zealand madagascan madagascar chilean peruvian kenyan egyptian african
  colombian brazilian himalayan hungarian classico bio live free pint litre kg g ml firmflesh
  readytoeat allrounder bunch bunched vine flavoursome fragrant aromatic zesty zingy vibrant
  versatile mildly delicate strength <fresh> <cupboard> <liquid> <bakery> jar wholefood packed
  prepack price priced bursting refreshing cool fluffy earthy peppery leafy plump delicately
  subtle bright colourful aroma distinctive velvety heavenly indulgent intense butcher fishmonger
  grower baker loosely serve serving count item unit vary handpicked sweetest mountain coastal
  island highland isle wight ecuador peru ghana china india spain italy greece france scotland
  ireland britain england wales <chilled> <solid> <ownlabel> <otherbrand> <grocer> <value> cheap bulk
  catering mega maxi punchy pungent fresher freshness glossy silky sharp mildest wholesome hearty
  nutritious moreish scrumptious flaky waxy floury naturals woodland rainforest alliance certified
  approved sustainable farmers imperfectly wonderful fabulous fantastic amazing beautifully gently
  carefully expertly specially traditionally slowly wonderfully deliciously fully evenly
  individually individual skinned boned deboned filleted deveined rindless handy midi originale
  recipe grand reserva riserva heat culinary dispenser pouring flowing taste longer lasting or
  pourable young two three four six eight ten twelve drained bold hill crownless pressed merchant
  bottled to prime mammoth vacuum batch five butterflied stringless naked bavarian cantabrian gran
  mighty simple superb superbly winter summer wee exquisite brilliant glorious gorgeous luscious
  sumptuous satisfying comforting warming perfumed fragrantly juiciest tastiest creamiest
  crunchiest dreamy trusty humble proper honest decent robust intensely richly sweetly subtly
  exceptionally especially locally local native lakeland cumbrian gloucestershire herefordshire
  sussex essex cotswold wiltshire ayrshire pembrokeshire clear runny pre sieved citrusy awesome
  tremendous terrific marvellous splendid delightful delectable tasteful mouthwatering oakham fjord
  anglesey passover ltd sifted fashioned product flavourful funsize blacktail`;

/** On a label these may mean a flavour. In a term they only say where a food is from. */
export const CUISINES = `indian chinese thai japanese korean mexican moroccan american asian
  oriental caribbean jamaican mediterranean lebanese vietnamese`;

/** The same thing in another variety or shape: a near product, unless its row allows the word. */
export const VARIANT = `${CUISINES} red white black green brown yellow pink purple blue golden
  gold silver dark light rainbow tricolore mixed assorted variety baby mini little petite petit
  tiny long short round flat pointed sweet hot strong soft hard dry wild new coarse chunky salted
  unsalted slightly lightly unsmoked sweetened unsweetened lowfat lowsalt lowsugar reduced
  glutenfree lactosefree longlife skimmed semiskimmed wholemeal wholegrain seeded extravirgin
  virgin coldpressed concentrate easycook readyrolled allbutter drycured frozen sliced slice diced
  chopped grated shredded peeled halved half quarter quartered piece portion chunk strip floret
  spear tip baton kernel leaf sprig stalk stem root bulb head heart pod sheet nest fillet loin
  tail shaving shaved blanched shelled inshell split set sachet tube grinder mill pot growing
  living protein high fibre fortified snack snacking multigrain granary multiseed crinkle
  sterilised miniature stonebaked crustless <made> partbaked`;

/** Made into something else: never bought unless the term asks for it. */
export const CHANGED = `dried sundried sunblush semi freeze dehydrated ground crushed cracked
  milled flaked desiccated powdered instant granulated smoked smoky smokey cured cure cooked roast
  roasted roasting toasted baked bake grilled chargrilled flamegrilled flame charred griddled
  fried stirfry boiled steamed steam microwave microwaveable microwavable poached braised stewed
  sauteed saute seared pulled mashed mushy creamed whipped refried scrambled breaded battered
  crumbed dusted coated covered crispy crusted glazed glace candied crystallised
  caramelised pickled fermented preserved marinated marinaded seasoned spiced spicy peppered herby
  garlicky cheesy buttery buttered minted fruity nutty salty sticky fiery tangy stuffed filled
  topped loaded wrapped layered dressed infused flavour flavouring scented inspired style blend
  blended spreadable spray squirty aerosol prepared sizzling sizzle iced frosted fizzy sparkling
  carbonated mulled alcoholfree diet zero decaf evaporated condensed clotted soured sour processed
  reformed formed wafer southern hunter devilled puffed popped sprouted malted liquid tinned vegan
  vegetarian imitation alternative substitute isnt fake faux mock infant kid pet cosmetic
  confectionery novelty easter christmas halloween festive party picnic savoury breakfast lunch
  dinner takeaway express quick <drinks> <snacks> <prepared> <nonfood> plant smashed dipped
  fruited basted chocolatey oaty meaty tomatoey lemony melting melty rolled shaped decaff
  decaffeinated sugarfree firecracker firepit chargrill gooey chewy twisted cheeky ranch peshwari
  singapore brined soaked pastel frying sugared drinking artificial wooden plastic ceramic rubber
  polystyrene foam felt knitted fillable decorative glitter squeaky inflatable odourless
  effervescent chewable medicated antibacterial moisturising nourishing hydrating exfoliating
  whitening matt gloss satin fitted adult senior gardening potted confit`;

/** Cuts of meat and fish. Like foods they change the product, but they may stand on either side. */
export const CUTS = `mince breast thigh drumstick wing leg shoulder belly rib chop cutlet steak joint shank
  neck rack crown brisket shin cheek liver kidney giblet carcass bone skin escalope medallion rasher lardon
  rump sirloin ribeye topside silverside oxtail trotter hock knuckle roe meat`;

/** Words of a term that say nothing about what to buy. */
export const PREPARATION = `${PREPARED} cold warm lukewarm tepid boiling ice room temperature some
  few handful knob pinch dash splash drizzle squeezed thumb sized equally bit turn readymade shop
  bought high top young soft dry clarified cleaned picked podded scaled gutted pinboned
  butterflied bottled homegrown normal ordinary approx additional thickish roasting leftover
  simmering warmed cooled style type quality micro heavily thoroughly well ladle part portion
  rough tall marbled fully rubbed meaty deeply foraged woodfire dipping quantity tablespoon teaspoon
  tbsp tbp tsp heaped level generous scant spare preferably ideally ripened unpeeled undyed scored middle centre
  blanched pared couple your any fridge overripe nicely softly smallish largish longish thinnish
  pounded yesterday windfall`;

/** Made into something else, but by a step that the cook can take: the plain food is near. */
export const DONE_AT_HOME = `cooked boiled steamed poached baked roast roasted mashed
  whipped ground cracked powdered flaked seasoned prepared rolled instant fried chargrilled
  caramelised marinated crispy braised sauteed grilled griddled charred minted buttered herby spicy spiced
  garlicky smoky glazed milled pulled soaked smashed stewed scented infused blend blended`;

/** On a label these may mean a flavouring. Before a listed food in a term they only praise it. */
export const TASTES = 'buttery fruity nutty salty tangy fiery sticky chewy gooey melting lemony';

/** Plain on a label, but worth having when a term asks for it. */
export const PREFERENCES = `organic freerange cornfed unwaxed fairtrade halal kosher lean mature mild
  pitted smooth crunchy vine firmflesh`;

/** Words that a label needn't have when a term does, each with what makes a product near instead. */
export const OPPOSITES = {
  raw: 'cooked readytoeat',
  uncooked: 'cooked readytoeat',
  boneless: 'bonein',
  bonein: 'boneless fillet',
  skinless: 'skinon',
  skinon: 'skinless',
  fullfat: 'lowfat light',
  quality: '<value> value saver budget basic economy',
  fillet: 'whole',
  whole: 'fillet half piece',
  frozen: 'tinned <cupboard> <fresh>',
  fresh: 'dried jar tinned frozen longlife',
  unsmoked: 'smoked',
  unsweetened: 'sweetened',
  fine: 'coarse flake rock',
  rind: 'grated shaved shaving rindless',
  shaving: 'grated',
};

/** Words that bring others with them: dried fruit may well be in the snack aisle. */
export const COMES_WITH = {
  dried: '<cupboard> <snacks> jar soft vegan',
  tinned: '<cupboard> jar slice sliced half chunk piece red pink peeled',
  jar: '<cupboard> tinned',
  ground: '<cupboard> jar powder',
  powdered: '<cupboard> jar powder ground',
  pickled: '<cupboard> <liquid> jar tinned sliced',
  marinated: '<cupboard> <chilled> jar tinned',
  cooked: 'readytoeat <chilled> roast sliced slice piece',
  smoked: 'readytoeat sliced slice',
  fresh: '<fresh>',
  icecream: 'frozen',
  sorbet: 'frozen',
  bisque: 'soup',
  squirty: 'spray',
  juice: 'fruit still squeezed',
  chowder: 'soup',
  light: 'lowfat',
  lowfat: 'light',
  vegan: 'plant vegetarian alternative style imitation frozen',
  vegetarian: 'plant vegan alternative style frozen',
};

/** What else on a label or shelf bears out a word of a term. */
export const BORNE_OUT_BY = {
  dried: 'jar <cupboard> <snacks>',
  tinned: '<cupboard>',
  fresh: '<fresh>',
  ground: 'powder',
  powdered: 'powder ground',
  cooked: 'roast readytoeat coldwater',
  pickled: 'vinegar',
  mature: 'vintage',
  lowfat: 'light',
  light: 'lowfat',
  vegan: 'plant',
  vegetarian: 'vegan plant',
  boneless: 'fillet',
  readyrolled: 'sheet',
  extravirgin: 'coldpressed',
  coldpressed: 'extravirgin',
};

/** Words that make a food fit a diet, which a term never gives up. */
export const DIETS = 'vegan vegetarian glutenfree lactosefree halal kosher alcoholfree decaf';

/** Which piece of an ingredient a recipe counts: "garlic cloves", "thyme sprigs". */
export const PIECES = `clove stick stalk stem sprig rasher slice fillet spear pod sheet ball nest
  bulb head bunch zest rind peel wedge half floret strand thread piece chunk kernel ribbon frond
  shaving flesh tip top round blade portion trimming segment meat lump tentacle nib sliver baton
  matchstick shard needle medallion branch offcut grating squirt squeeze sprinkling scattering
  dusting glug slug spoonful clump tranche stamen aril quenelle`;

/** What a cook cuts or measures from a food, where "of" follows: "cubes of feta". */
export const SHAPES = 'ring cube finger square nugget drop shake shot cup bar dice disc point';

/** Parts that a recipe may say to take off: "skin removed". */
export const DISCARDED_PARTS = `skin seed pith pip core bone fat casing membrane husk spine rib crust
  choke sinew roe stone shell beard syrup juice and`;

/** What a label may add to the name of a food that no list has: "Reblochon Cheese". */
export const KINDS_OF_FOOD = `cheese pasta seasoning spice blend liqueur wine red white mushroom fillet
  cereal syrup vermouth`;

/** What a tin or jar may be filled up with. */
export const PACKING = `water brine spring salted salt juice syrup light oil olive sunflower vegetable
  extravirgin tomato rich natural own fruit grape apple pineapple pear vinegar wine spirit malt its a
  little lowsalt lowsugar sweetened unsweetened sugar refined rapeseed`;

/** Flavours that are only praise when paired with a plain word: "Sweet & Crunchy Carrots". */
export const PRAISE =
  'sweet golden soft hot light strong nutty buttery fiery tangy crispy fruity dark tropical meaty savoury citrusy herby';

/** Adjectives that name a made-up product when they are plural: "Ginger Thins", "Potato Wedges". */
export const MADE_IN_THE_PLURAL =
  /\b(?:sweets|thins|wedges|tenders|singles|rounds|minis|creams|mints|cheddars|smoothies|softies|glasses)\b/i;
