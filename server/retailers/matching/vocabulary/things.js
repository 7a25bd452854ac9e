/**
 * Words for things in their own right. One left over in a name, after the term's words are taken
 * out, is a flavour, a companion or the product itself: "Ginger Beer", "Garlic Butter". The last
 * word of every name in ../foods.txt counts too.
 */

const DISHES = `soup broth stew casserole hotpot pie pasty pastie quiche tart tartlet flan
  pizza calzone sandwich sarnie sub baguette panini toastie wrap roll bap bun burger salad slaw
  coleslaw meal dish side bowl platter feast kit mix medley selection duo trio filler filling
  topping topper dip dipper dunker stuffing gravy sauce dressing marinade glaze rub seasoning
  coating drizzle relish chutney pickle piccalilli salsa paste puree pate spread jam jelly conserve
  preserve marmalade curd compote coulis powder granule extract essence seed flake cube melt stick
  ball bite finger goujon nugget popper dipper ring fry chip crisp mash hash rosti croquette waffle
  fritter bhaji pakora samosa gyoza dumpling wonton bao sushi nigiri maki sashimi poke tempura katsu
  teriyaki yakitori satay skewer kebab kofta kofte shawarma gyro souvlaki falafel fajita burrito
  taco enchilada quesadilla nacho curry korma tikka masala madras jalfrezi balti bhuna rogan josh
  vindaloo dopiaza pasanda makhani biryani pilau pilaf tandoori bombay saag aloo dhal dal daal chana
  jerk cajun piri periperi bbq chow mein laksa ramen pho jollof paella risotto lasagne bolognese
  carbonara arrabbiata ragu alfredo napoletana cannelloni ravioli tortellini tortelloni girasoli
  moussaka stroganoff goulash tagine cassoulet bourguignon chasseur provencal mornay florentine
  wellington croute kiev schnitzel milanese parmigiana parmentier dauphinoise gratin boulangere
  hasselback lyonnaise brava colcannon champ squeak coronation caesar waldorf hawaiian kung
  cantonese peking char siu bulgogi chimichurri mariniere thermidor scampi fishcake meatball faggot
  haggis scotch blanket ballotine terrine parfait rillette roulade omelette frittata tortilla
  souffle fondue parcel pocket lattice pinwheel canape antipasti tapa mezze tzatziki raita guacamole
  aioli tapenade taramasalata vinaigrette hollandaise crouton scratching crackling jerky biltong
  dripping noodle hoop shape letter smile grill margherita carne mac patty
  cheeseburger minestrone paratha dahl tarka doner goreng yakisoba ramyun banger toast batter dough
  crust base crumb sizzler segment pulp sweetener butty chowder bisque gazpacho consomme
  cappelletti piadina rollmop rarebit kedgeree spiral courgetti`;

const SWEET_THINGS = `cake cupcake cheesecake shortcake teacake pancake crepe muffin brownie
  blondie flapjack traybake sponge gateau torte loaf scone crumpet doughnut donut eclair croissant
  brioche pain swirl twist whirl turnover strudel crumble cobbler pudding dessert trifle mousse fool
  sundae tiramisu posset brulee panna cotta pavlova meringue macaron macaroon custard icecream
  gelato sorbet lolly lollipop cone ice biscuit cookie shortbread digestive cracker crispbread
  oatcake breadstick pretzel popcorn puff cereal granola muesli porridge bran cluster pillow crunch
  bar button drop truffle praline fudge toffee caramel butterscotch nougat marzipan candy gum gummy
  chew pastille bonbon sherbet liquorice marshmallow mallow humbug brittle honeycomb
  fondant icing frosting buttercream sprinkle decoration colouring colour gel creme delight surprise
  treat bakewell battenberg banoffee stollen panettone baklava halva mochi mincemeat biscoff ripple
  cup bunny coin shell star kvarg counter minstrel gingerbread millionaire churro madeleine rusk
  straw lace snap square assortment allsort plait whip`;

export const DRINKS = `drink juice smoothie shake milkshake lassi kefir kombucha squash cordial presse crush nectar
  lemonade limeade cola coke soda tonic mixer water pop energy shot tea infusion chai matcha coffee latte
  cappuccino espresso mocha americano barista beer lager ale stout ipa bitter porter pilsner shandy cider
  perry wine rose rosado rosato blush prosecco champagne cava fizz spritz spritzer sangria punch cocktail
  mojito daiquiri colada martini margarita negroni seltzer spirit liqueur schnapps gin vodka whisky
  bourbon tequila malt fanta sprite tango pepsi lucozade ribena vimto robinson j2o aperitif
  cherryade orangeade`;

const FOODS = `fruit berry citrus tropical vegetable herb spice nut grain wheat rye spelt barley
  corn maize soya soy bean pea fish seafood poultry game goat sheep ewe buffalo goose pheasant ostrich
  rabbit veal ox elderflower blackcurrant redcurrant gooseberry acai guava lychee yuzu tangerine
  mandarin bergamot lavender hibiscus jasmine camomile peppermint spearmint menthol eucalyptus
  aloe blossom flower maple vanilla cacao cocoa chocolate mustard balsamic chipotle habanero ancho
  naga sriracha wasabi kimchi pimento harissa pesto seaweed hickory applewood mesquite whey
  collagen vitamin omega starch pepperoni salami pastrami nduja bratwurst frankfurter hotdog dog
  kabanos spam yolk sourdough tiger wood smoke spring sea rock cherry plum cress chia hemp flax
  millet tapioca cassava gram amaranth sorghum teff sunflower rapeseed palm nib fat brine clover`;

export const NOT_FOOD = `shampoo conditioner shower bath soap wash lotion moisturiser balm scrub
  mask serum body hair face lip cleansing cleaner detergent bleach laundry fabric dishwasher wipe
  toothpaste mouthwash deodorant candle diffuser freshener fragrance tablet capsule supplement
  lozenge epsom mug plate spoon knife pan press peeler grater slicer cutter mould shaker holder
  timer case liner paper foil toy plush book card gift hamper bouquet compost feed paint sock
  toilet tissue nappy binbag kitchenroll cat battery cling washing nutrition toothbrush floss
  perfume toilette aftershave lipstick lipgloss mascara concealer foundation eyeshadow nail
  varnish polish dye colourant ointment emollient cleanser toner sanitiser handwash bodywash
  multivitamin softgel caplet remedy disinfectant descaler softener rimblock tealight incense
  potpourri reed towel cushion duvet pillowcase curtain rug jumper shirt dress legging hat scarf
  slipper stroller pushchair highchair bib teether rattle emulsion pen pencil crayon marker
  balloon napkin candleholder vase bauble ornament wreath garland puzzle doll figure playset
  squishy slime firework shrub seedling planter fertiliser litter kibble masher squeezer crusher
  cooker maker baster brush whisk tong lamp engine`;

/** Goods that come in flavours and scents, which are often all that their names state. */
export const FLAVOURED_GOODS = `${SWEET_THINGS} ${DRINKS} ${NOT_FOOD} yoghurt chocolate crisp snack
  sauce soup gravy noodle jam jelly conserve pet infant`;

export const THINGS = [DISHES, SWEET_THINGS, DRINKS, FOODS, NOT_FOOD].join(' ');
