/**
 * Brands need not be known: unknown words that open a name are taken for one. Listed here are the
 * labels after which an unknown word is no longer a brand, and brands made of misleading words.
 */

export const SHOP_LABELS = `tesco, sainsbury, by sainsbury, js, asda, by asda, morrison, waitrose,
  waitrose and partner, aldi, lidl, ocado, iceland, co op, coop, m and s, mark and spencer, booth, spar,
  taste the difference, so organic, stamford street, hubbard foodstore, imperfectly tasty, j james,
  j james and family, mary ann, be good to yourself, inspired to cook, inspire to cook, extra special, smart price,
  just essential, grower selection, butcher selection, farm store, baker selection, cook by asda,
  the best, market street, the greengrocer, specially selected, everyday essential, nature pick,
  the pantry, the fishmonger, ready set cook, four season, duchy, duchy organic, no 1, cook ingredient,
  cook with, love life, grower harvest, hearty food, root and soul, go cook, simply m and s,
  our best ever, remarksable value, select farm, honest value, bay fishmonger, sweet harvest,
  the foodie market, village bakery, oakhurst, ashfield, worldwide food, baresa, batt,
  morrison for farmer, for farmer, exceptional by asda, greengrocer, the bakery, the deli, stonemill,
  solesta, bramwell, cowbelle, emporium, merevale, quixo, cucina, grandessa, harvest morn, oakland,
  birchwood, dairy manor, valley spire, belbake, kania, freshona, primadonna, golden sun, woodcote,
  lighthouse bay, rowan hill, vita dor`;

export const MISLEADING_BRANDS = `blue dragon, silver spoon, green giant, green and black, red tractor,
  black farmer, happy egg, jolly hog, ginger pig, old el paso, thai taste, thai dragon, flying goose,
  golden wonder, tropical sun, east end, heera, sun pat, whole earth, pip and nut, tate and lyle,
  lea and perrin, crosse and blackwell, john west, big and fresh, big and free, dr oetker,
  dove farm, st ewe, hen picked, cathedral city, pilgrim choice, country life, yeo valley, jus rol,
  new york bakery, merchant gourmet, summer pride, ben original, uncle ben, lee kum kee, filippo berio,
  cornish sea salt co, the spice tailor, spice tailor, wild harvest, the fresh olive, mr organic,
  bird eye, sea isle, fresh and naked, santa maria, brown and polson, hw nevill, h w nevill, weight watcher,
  salt of the earth, nut about nature, creative nature, the garlic farm,
  isle of wight, the tomato stall, fish said fred, big fish, ocean spray, trade aid, cocoa loco,
  little soap, red star, the collective, fish4ever, mighty fine, fine food, smoked food, cook italian,
  cocktail collection, maple crest, st ivel, date me, james white, cawston press,
  seafood and eat it, koh i noor`;

/** Ranges whose name says what kind of product it is. */
export const TELLING_BRANDS = {
  vegan: `plant chef, plant pioneer, plant menu, plant kitchen, plant living, plantliving, omv,
    plant revolution, planted, wicked kitchen, alpro, oatly, violife, vivera, beyond meat, beyond, this isnt,
    naturli, squeaky bean, sheese, vitalite, koko, plenish, califia, coconut collab, cocos, nush,
    nurishh, moving mountain, la vie, vbite, nomo, moo free, oggs, crackd, green cuisine,
    juicy marble, almond breeze, meatless farm, tofoo, rude health, provamel, vegetarian butcher, taste and glory, vfc, oumph`,
  vegetarian: 'quorn, linda mccartney, cauldron',
  infant: `ella kitchen, hipp, cow and gate, organix, aptamil, kendamil, sma, kiddylicious, little dish,
    heinz by nature, annabel karmel, little freddie, mamia, little angel, little one, nutmeg baby,
    little yeo, peppa pig, paw patrol, bluey`,
  pet: `whiskas, felix, pedigree, sheba, applaws, encore, webbox, lily kitchen, wagg, harrington, purina,
    good boy, dreamies, cesar, winalot, iams, go cat, gourmet perle, gourmet gold, hilife, forthglade,
    pooch and mutt, kitten, puppy, cat, dog food, dog treat, for dog, adult dog, peckish, nature menu, pet munchy, thrive, vitacat, langham, coshida, burgess`,
  cosmetic:
    'original source, radox, nivea, palmolive, garnier, carex, air wick, febreze, fairy, cif, flash, dri pak, harpic, finish, ogx, lacura, colgate, aquafresh, loreal, rimmel, maybelline, e45, sudocrem, george home, habitat, play doh, lego',
  gardening: 'mr fothergill, sutton, unwin, thompson and morgan',
  imitation: 'elmlea, flora, stork, clover, i cant believe, utterly butterly, benecol, frylight',
  jar: 'schwartz, bart, steenberg, saxa',
  '<value>': 'ms molly',
  preserved: 'very lazy',
  tinned: 'bold bean',
  alcoholfree: 'eisberg, nozeco, seedlip',
  flavour:
    'malibu, boursin, activia, actimel, yazoo, frijj, nesquik, ryvita, kettle, tyrrell, popchip, propercorn, maggi so juicy, chicken tonight, chocomel',
  confectionery: `haribo, rowntree, maynard, swizzel, kinder, cadbury creme, malteser, m and ms, aero,
    kitkat, kit kat, twix, snicker, wispa, twirl, polo, trebor, tic tac, walker, pringle, dorito,
    mr kipling, nakd, ferrero, reese, toblerone, lindor, oreo, muller, petit filou, pot noodle,
    ritter sport, toffifee, daim, peperami, fridge raider, kellogg, nature valley, go ahead, cornetto, magnum,
    cheerio, hobnob, weetabix, mcvitie, mento, barratt, hatchimal`,
};

/** Words that close a brand of any spelling: "Orange Hill Farms", "The Olive Tree Co". */
export const BRAND_ENDINGS = `co company farm estate dairy creamery bakery kitchen food ltd
  brother bros son grower fishmonger butcher mill smokehouse brand seafood produce nursery
  vineyard brewery distillery`;
