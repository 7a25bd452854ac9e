import { asProduct, productsFor } from './shelves.js';

/** A price list that renames a category or range gives the same products new ids. */
async function underNewIds(partner, lost) {
  const namesakes =
    lost.length > 0 ? await partner.productsNamed(lost.map((one) => one.productName)) : [];
  return lost.map(({ productId, productName, packSize }) => {
    const found = namesakes.find(
      (one) =>
        one.productName === productName && one.packSize === packSize && one.productId !== productId,
    );
    return [productId, found ? asProduct(found) : null];
  });
}

/** Each of some stored products as it is now, by its stored id, or null if it is sold out. */
export async function currentProducts(partner, stored) {
  const inStock = await productsFor(
    partner,
    stored.map(({ productId }) => productId),
  );
  const lost = stored.filter(({ productId }) => !inStock.has(productId));
  return new Map([...inStock, ...(await underNewIds(partner, lost))]);
}
