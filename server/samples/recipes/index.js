import { bakedFalafel } from './bakedFalafel.js';
import { beefBroccoliNoodles } from './beefBroccoliNoodles.js';
import { blackBeanTacos } from './blackBeanTacos.js';
import { braisedLambShanks } from './braisedLambShanks.js';
import { cheeseburgers } from './cheeseburgers.js';
import { chickenFajitas } from './chickenFajitas.js';
import { chickenLeekPie } from './chickenLeekPie.js';
import { chickenPrawnPaella } from './chickenPrawnPaella.js';
import { chickpeaSpinachCurry } from './chickpeaSpinachCurry.js';
import { cottagePie } from './cottagePie.js';
import { eggFriedRice } from './eggFriedRice.js';
import { garlicPrawnSpaghetti } from './garlicPrawnSpaghetti.js';
import { halloumiPittas } from './halloumiPittas.js';
import { honeySoySalmon } from './honeySoySalmon.js';
import { lemonChickenTraybake } from './lemonChickenTraybake.js';
import { margheritaPizza } from './margheritaPizza.js';
import { misoAubergine } from './misoAubergine.js';
import { mushroomRisotto } from './mushroomRisotto.js';
import { ovenFishAndChips } from './ovenFishAndChips.js';
import { peanutTofuNoodles } from './peanutTofuNoodles.js';
import { peppercornSteak } from './peppercornSteak.js';
import { redLentilDhal } from './redLentilDhal.js';
import { roastedVegCouscous } from './roastedVegCouscous.js';
import { sausageBeanCasserole } from './sausageBeanCasserole.js';
import { shakshuka } from './shakshuka.js';
import { spaghettiBolognese } from './spaghettiBolognese.js';
import { spaghettiCarbonara } from './spaghettiCarbonara.js';
import { sweetPotatoChilli } from './sweetPotatoChilli.js';

// In title order, as Home lists them, so that neighbouring covers get different layouts.
export const SAMPLE_RECIPES = [
  bakedFalafel,
  beefBroccoliNoodles,
  blackBeanTacos,
  cheeseburgers,
  chickenLeekPie,
  chickenPrawnPaella,
  chickenFajitas,
  chickpeaSpinachCurry,
  cottagePie,
  eggFriedRice,
  garlicPrawnSpaghetti,
  halloumiPittas,
  honeySoySalmon,
  braisedLambShanks,
  lemonChickenTraybake,
  margheritaPizza,
  misoAubergine,
  mushroomRisotto,
  ovenFishAndChips,
  peanutTofuNoodles,
  redLentilDhal,
  roastedVegCouscous,
  sausageBeanCasserole,
  shakshuka,
  spaghettiBolognese,
  spaghettiCarbonara,
  peppercornSteak,
  sweetPotatoChilli,
];
