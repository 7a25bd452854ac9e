// A till that shares no code with core. It keeps its own rows, and adds them up in whole numbers.
// Sizes are in sixtieths of a gram, which divide exactly by every base of one to six servings.

const sizeOf = (product) => parseInt(product.packSize, 10) * 60;
const sum = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);
const groups = (rows, keyOf) =>
  [...new Set(rows.map(keyOf))].map((key) => rows.filter((row) => keyOf(row) === key));

const productOf = (row) => row.swapped ?? row.hand?.product ?? row.matched;

function packsOf(rows) {
  const parts = groups(rows, (row) => row.hand?.key).map((some) => {
    const [{ hand }] = some;
    const needed = sum(some, (row) => row.size);
    if (hand?.raised) return { needed, raised: hand.size };
    return { needed: Math.min(needed, hand?.size ?? Infinity), raised: 0 };
  });
  const size = Math.max(
    sum(parts, (part) => part.needed),
    sum(parts, (part) => part.raised),
  );
  return Math.ceil(size / sizeOf(productOf(rows[0])));
}

function changeNeeds(rows, { product, qty, haveAlready, removed }) {
  const counted = product ?? productOf(rows[0]);
  const size = qty && qty * sizeOf(counted);
  const raised = qty && size - sizeOf(counted) >= sum(rows, (row) => row.size);
  const key = [...new Set(rows.map((row) => row.id))].sort().join();
  for (const row of rows) {
    if (product !== undefined) row.swapped = product;
    if (qty !== undefined) row.hand = qty === null ? null : { key, size, raised, product: counted };
    if (haveAlready !== undefined) row.have = haveAlready ?? undefined;
    row.removed = removed ?? row.removed;
  }
}

function changeExtra(extra, { product, qty, fewer, haveAlready, removed }) {
  if (product && extra.qty > 1) {
    extra.qty = Math.min(99, Math.ceil((extra.qty * sizeOf(extra.product)) / sizeOf(product)));
  }
  extra.product = product ?? extra.product;
  extra.qty = qty ?? extra.qty;
  if (fewer >= extra.qty) extra.removed = true;
  else extra.qty -= fewer ?? 0;
  extra.have = haveAlready ?? extra.have;
  extra.removed = removed ?? extra.removed;
}

/** A till for `meals`, starting from the products of a first build's lines. Its shop has `smallBasket`. */
export function openTill(meals, firstLines, { slotPence, smallBasket }) {
  const needs = meals.flatMap(({ servings, recipe }) =>
    recipe.ingredients.map(({ name, quantity, pantry }) => {
      const id = `need-${name.replace(' ', '-')}`;
      const line = firstLines.find(({ itemIds }) => itemIds.includes(id));
      const size = (quantity * servings * 60) / recipe.baseServings;
      return { id, matched: line.productId && line, pantry, size };
    }),
  );
  const extras = [];
  const isWanted = (row) => !row.removed && !row.have;

  return {
    apply(edit) {
      const isNamed = ({ id }) => edit.itemIds.includes(id);
      if (edit.extraId) {
        const { extraId: id, product, qty } = edit;
        const same = extras.find(
          (one) => isWanted(one) && one.product.productId === product.productId,
        );
        if (same) same.qty += qty;
        else extras.push({ id, product, qty });
      } else if (needs.some(isNamed)) {
        const lines = groups(
          needs.filter(isNamed),
          (row) => (edit.product ?? productOf(row))?.productId,
        );
        for (const rows of lines) changeNeeds(rows, edit);
      } else changeExtra(extras.find(isNamed), edit);
    },

    /** `prices` has pence by product id. */
    total(prices) {
      const priced = needs.filter((row) => isWanted(row) && productOf(row));
      const lines = groups(priced, (row) => productOf(row).productId).filter(
        (rows) => !rows.every((row) => row.pantry && row.have === undefined),
      );
      const groceries =
        sum(lines, (rows) => packsOf(rows) * prices.get(productOf(rows[0]).productId)) +
        sum(extras.filter(isWanted), ({ product, qty }) => qty * prices.get(product.productId));
      return (
        groceries + slotPence + (groceries < smallBasket.underPence ? smallBasket.chargePence : 0)
      );
    },
  };
}
