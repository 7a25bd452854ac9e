/** Why a link can't be used for shopping, or null when it can or there is none. */
export function linkProblem(link) {
  if (link?.servesPostcode === false) {
    return `${link.retailerName} doesn't deliver to your postcode. Choose another supermarket.`;
  }
  if (link?.status === 'expired') {
    return `Your link to ${link.retailerName} has expired. Relink to carry on; your basket is kept.`;
  }
  return null;
}
