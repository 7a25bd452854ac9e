import { useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { formatDay, today } from '../../core/calendar.js';
import { formatPence } from '../../core/money.js';
import { boughtLines } from '../../core/spend/bill.js';
import { changeFrom, changeTo } from '../../core/spend/change.js';
import { cheaperSlot } from '../../core/spend/delivery.js';
import { fewestSwaps } from '../../core/spend/fewestSwaps.js';
import { savingsFromDropping } from '../../core/spend/meals.js';
import { cheaperSwaps } from '../../core/spend/swaps.js';
import { dropMeal, takeEdits, takeSlot } from '../../store/basket/savings';
import { useSlotsQuery } from '../../store/basket/shopApi';
import { colors, radius, space, type } from '../../styles/theme';
import { counted, lineName, packText, slotText } from '../basket/basketText';
import PillButton from '../controls/PillButton';
import SectionBar from '../layout/SectionBar';
import ChoiceRow from './ChoiceRow';

const SHOWN_AT_FIRST = 4;
const NAMED = 8;

function OneTap({ plan: { swaps, savingPence, shortPence }, overPence, busy, onTake }) {
  const saving = formatPence(savingPence);
  const howMany = counted(swaps.length, 'swap');
  if (swaps.length === 0) {
    return <Text style={type.body}>There is nothing cheaper to swap to.</Text>;
  }
  const named = swaps.slice(0, NAMED).map(({ line }) => line.ingredientName.toLowerCase());
  const unnamed = swaps.length - named.length;
  const verdict =
    shortPence > 0
      ? `Swaps alone save ${saving}, which leaves you ${formatPence(shortPence)} over.`
      : `Save ${saving} and get back under, with ${formatPence(savingPence - overPence)} left.`;
  const take = () => onTake(`${howMany} saved ${saving}`, takeEdits(swaps.map(({ edit }) => edit)));

  return (
    <View style={styles.oneTap}>
      <Text style={type.strong}>{verdict}</Text>
      <Text
        style={type.hint}
      >{`Cheaper ${named.join(', ')}${unnamed > 0 ? ` and ${unnamed} more` : ''}`}</Text>
      <PillButton icon="swap-horizontal" label={`Apply ${howMany}`} busy={busy} onPress={take} />
    </View>
  );
}

function OfferGroup({ title, offers, figures, onTake }) {
  const [expanded, setExpanded] = useState(false);
  if (offers.length === 0) return null;
  const shown = expanded ? offers : offers.slice(0, SHOWN_AT_FIRST);
  return (
    <View>
      <SectionBar title={title} />
      {shown.map(({ key, done, saving, ...offer }) => (
        <ChoiceRow key={key} {...offer} figures={figures} onPress={() => onTake(done, saving)} />
      ))}
      {shown.length < offers.length && (
        <PillButton
          compact
          variant="text"
          label={`Show all ${offers.length}`}
          onPress={() => setExpanded(true)}
        />
      )}
    </View>
  );
}

const swapOffer = ({ line, product, result, changePence, edit }) => ({
  key: line.id,
  title: product.productName,
  details: [packText(result.qty, product), `In place of ${line.productName}`],
  changePence,
  done: `Swapped to ${product.productName}`,
  saving: takeEdits([edit]),
});

const slotOffer = (slot, figures) => ({
  key: slot.id,
  title: slotText(slot),
  details: [`In place of ${slotText(figures.slot)}`],
  changePence: changeTo(figures, { slot }),
  done: `Delivery moved to ${slotText(slot)}`,
  saving: takeSlot(slot.id),
});

function extraOffer(line, figures) {
  const edits = [{ itemIds: line.itemIds, removed: true }];
  return {
    key: line.id,
    title: `Drop ${lineName(line)}`,
    details: [packText(line.qty, line)],
    changePence: changeFrom(figures, edits),
    done: `Dropped ${lineName(line)}`,
    saving: takeEdits(edits),
  };
}

const mealOffer = ({ meal, changePence }) => ({
  key: meal.key,
  title: `Drop ${meal.recipe.title}`,
  details: [formatDay(meal.date)],
  changePence,
  done: `Dropped ${meal.recipe.title}`,
  saving: dropMeal(meal),
});

/**
 * Ways to save `overPence`, gentlest first. `week` is the priced week; `canDropMeals` is false when
 * rebuilding would bring other changes with it.
 */
export default function SavingOffers({ figures, week, overPence, canDropMeals, busy, onTake }) {
  // Slots are fetched again after each attempt, since the one on offer may just have been taken.
  const { data: slots = [] } = useSlotsQuery(undefined, {
    skip: !figures.slot || busy,
    refetchOnMountOrArgChange: true,
  });
  const slot = cheaperSlot(figures, slots);
  const { swaps, plan, drops } = useMemo(() => {
    const { shelves } = week.prices;
    return {
      swaps: cheaperSwaps(figures, shelves),
      plan: fewestSwaps(figures, shelves, overPence),
      drops: canDropMeals ? savingsFromDropping(week, figures.totalPence, today()) : [],
    };
  }, [figures, week, overPence, canDropMeals]);
  const extras = boughtLines(figures.lines).filter((line) => line.kind === 'extra');

  const groups = {
    'Cheaper products': swaps.map(swapOffer),
    'A cheaper slot': slot ? [slotOffer(slot, figures)] : [],
    'Drop an extra': extras
      .map((line) => extraOffer(line, figures))
      .sort((a, b) => a.changePence - b.changePence),
    'Drop a meal': drops.map(mealOffer),
  };
  return (
    <>
      <OneTap {...{ plan, overPence, busy, onTake }} />
      {Object.entries(groups).map(([title, offers]) => (
        <OfferGroup key={title} {...{ title, offers, figures, onTake }} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  oneTap: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.greenTint,
  },
});
