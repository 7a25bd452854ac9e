import { HERBS } from './pieceWeights.js';

/**
 * Grams in a millilitre, each with the things that weigh about that much as a cook spoons them
 * (chopped, grated or ground). A term takes the entry for its longest known ending.
 */
// prettier-ignore
export const DENSITIES = [
  [0.02, 'curry leaf, lime leaf, bay leaf'],
  [0.07, 'saffron, petal, bonito flake, nori, seaweed'],
  [0.15, `leaf, lavender, cress, rocket, watercress, spinach, frond, fennel top, lemon balm, cornflake,
    mixed herb, herbe de provence, italian seasoning, fenugreek leaf, methi`],
  [0.22, `${HERBS.join(', ')}, panko, panko breadcrumb, bran, nutritional yeast`],
  [0.3, 'instant coffee, coffee granule, coffee powder, espresso powder, tea, crouton, breadcrumb, crumb'],
  [0.38, `flake, crushed chilli, dried chilli, coconut, oat, coriander seed, parmesan, pecorino, zest,
    rind, coffee, lemongrass, lemon grass, mushroom, spring onion, flaked almond, pink peppercorn,
    sichuan pepper, sichuan peppercorn`],
  [0.42, `powder, spice, seasoning, masala, allspice, anise, baharat, caraway, cardamom, cayenne,
    cinnamon, clove, cumin, fennel, fenugreek, mace, nutmeg, paprika, pimenton, pepper, hanout,
    sumac, turmeric, zaatar, cocoa, ground almond, cheese, cheddar, gruyere, juniper berry,
    caraway seed, cumin seed, fennel seed`],
  [0.55, `seed, peppercorn, flour, cornflour, starch, arrowroot, icing sugar, nut, almond, hazelnut,
    walnut, pecan, pistachio, cashew, peanut, oatmeal, suet, ice cream, sorbet, salt flake, ginger,
    galangal, chilli, onion, shallot, carrot, celery, granule, asafoetida`],
  [0.65, `raisin, sultana, currant, cranberry, berry, fruit, peel, chocolate, chocolate chip, yeast,
    gelatine, garlic, caper, olive, gherkin, cornichon, pea, sweetcorn, semolina, polenta, couscous`],
  [0.85, 'sugar, rice, lentil, barley, quinoa, bean, baking powder'],
  [0.92, 'oil, ghee, fat, lard, dripping'],
  [0.95, `butter, margarine, mayonnaise, mayo, brandy, cognac, calvado, rum, gin, vodka, whisky,
    whiskey, bourbon, tequila, kirsch`],
  [1, `water, milk, buttermilk, cream, fraiche, frai, yoghurt, yogurt, kefir, quark, mascarpone,
    ricotta, cream cheese, soft cheese, cottage cheese, custard, juice, stock, broth, soup, bisque,
    consomme, gravy, wine, sherry, port, madeira, marsala, vermouth, liqueur, sake, mirin, beer, ale,
    stout, lager, cider, cordial, vinegar, dressing, vinaigrette, passata, tomato, sauce, puree, pulp,
    coulis, paste, pesto, harissa, salsa, hummus, houmous, mustard, horseradish, tahini, extract,
    essence, rosewater, egg, egg white, egg yolk`],
  [1.15, 'salt, bicarbonate, soda, ketchup, soy sauce, fish sauce, miso, chutney, relish, pickle'],
  [1.3, 'jam, jelly, marmalade, conserve, curd, mincemeat, condensed milk'],
  [1.4, 'honey, syrup, treacle, molasse, glucose'],
];

/** Grams in a millilitre of anything that a term calls ground or powdered. */
export const GROUND_DENSITY = 0.42;
