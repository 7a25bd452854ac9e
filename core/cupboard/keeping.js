import { parsePackSize } from '../packSize.js';
import { termKey } from '../terms.js';

// How long things keep once opened, in days, erring on the short side. A term takes the entry for its
// longest known ending, so "light soy sauce" keeps as "soy sauce" does. Anything unlisted is fresh.
// prettier-ignore
const KEEPS_FOR = {
  270: `salt, sugar, honey, syrup, treacle, vinegar, rice, spice, powder, seasoning, masala, paprika,
    cumin, turmeric, cinnamon, nutmeg, allspice, mace, cardamom, cardamom pod, star anise, saffron,
    sumac, zaatar, ras el hanout, cayenne, cayenne pepper, black pepper, white pepper, peppercorn,
    chilli flake, salt flake, bay leaf, mixed herb, herbe de provence, juniper berry, extract, essence,
    bicarbonate of soda, cream of tartar, cornflour, gelatine, cocoa, stock, stock cube, stock pot,
    bouillon, gravy granule, baking soda, fenugreek, vanilla pod, caraway, asafoetida`,
  180: `oil, flour, semolina, polenta, couscous, bulgur wheat, quinoa, pearl barley, oat, lentil,
    split pea, pasta, spaghetti, linguine, tagliatelle, penne, fusilli, rigatoni, macaroni, orzo,
    farfalle, conchiglie, pappardelle, bucatini, orecchiette, vermicelli, molass, marmite, suet,
    lasagne, lasagne sheet, noodle, seed, soy sauce, fish sauce, worcestershire sauce, tabasco, tamari,
    mirin, rice wine, brandy, rum, chocolate, coffee, tea, desiccated coconut, ghee`,
  90: `mustard, miso, miso paste, tahini, peanut butter, almond, walnut, pecan, cashew, hazelnut,
    pistachio, peanut, nut, raisin, sultana, currant, prune, breadcrumb, panko, yeast, sriracha,
    chilli sauce, hot sauce, oyster sauce, teriyaki sauce, date, gochujang, sherry`,
  42: `parmesan, pecorino, grana padano, ketchup, brown sauce, hoisin sauce, barbecue sauce,
    mayonnaise, chutney, jam, marmalade, caper, gherkin, cornichon`,
  28: `cheddar, gruyere, emmental, red leicester, manchego, tomato puree, curry paste, harissa,
    harissa paste, chipotle paste, tamarind paste, horseradish sauce`,
};
// These keep only until they are opened.
const SEALED = `chopped tomato, passata, chickpea, kidney bean, black bean, butter bean, baked bean,
  cannellini bean, borlotti bean, haricot bean, coconut milk, coconut cream, condensed milk,
  evaporated milk, sweetcorn, tuna, anchovy, sardine`;
const SEALED_DAYS = 270;
const DRIED_DAYS = 180;
const FROZEN_DAYS = 90;

const namesIn = (list) => list.split(/,\s+/);
const DAYS = new Map(
  Object.entries(KEEPS_FOR).flatMap(([days, list]) =>
    namesIn(list).map((name) => [name, Number(days)]),
  ),
);
const SEALED_NAMES = new Set(namesIn(SEALED));

const FROZEN = /\bfrozen\b/;
// A word that marks a fresh food, or a dish whose name ends like something that keeps.
const FRESH =
  /\b(?:fresh|cooked|microwav\w+|wok|pomegranate seed|cauliflower|macaroni cheese|red currant|cob|each|feta|mozzarella)\b/;
const GRATED_CHEESE = /\bgrated\b(?!.*\bnutmeg\b)/;
const DRIED = /\b(?:dried|ground)\b(?!.*\b(?:beef|lamb|pork|turkey|chicken|veal|meat|tomato)\b)/;
const TINNED = /\b(?:tinned|canned|in water|in brine)\b/;
const LEAST_LIQUID_STOCK_ML = 250;

const endingsOf = (term) =>
  term
    .replace(/ cheese$/, '')
    .split(' ')
    .map((_, start, words) => words.slice(start).join(' '));

/**
 * `{days, onlySealed}` for a product bought for a term, or null if it is fresh. Of something that
 * keeps `onlySealed`, an opened tin doesn't carry over.
 */
export function keepingOf(term, { productName = '', packSize = '', frozen } = {}) {
  const words = `${term} ${termKey(productName)}`;
  if (frozen || FROZEN.test(words)) return { days: FROZEN_DAYS, onlySealed: false };
  if (FRESH.test(words) || GRATED_CHEESE.test(words)) return null;
  const endings = endingsOf(term);
  if (TINNED.test(words) || endings.some((ending) => SEALED_NAMES.has(ending))) {
    return { days: SEALED_DAYS, onlySealed: true };
  }
  const isLiquidStock =
    /\bstock$/.test(term) && parsePackSize(packSize)?.millilitres >= LEAST_LIQUID_STOCK_ML;
  if (isLiquidStock) return null;
  // The spice, and not a clove of garlic.
  if (term === 'clove') return { days: DRIED_DAYS, onlySealed: false };
  const days =
    endings.map((ending) => DAYS.get(ending)).find(Boolean) ?? (DRIED.test(words) && DRIED_DAYS);
  return days ? { days, onlySealed: false } : null;
}
