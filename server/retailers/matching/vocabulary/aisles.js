/**
 * What a shop's category says, whatever the shop calls its aisles. The first pattern that fits
 * decides, and a category that fits none says nothing.
 */
export const AISLES = [
  [
    '<nonfood>',
    /\b(?:pet|cat|(?<!hot )dog|toddler|infant|household|cleaning|laundry|beauty|toiletry|pharmacy|medicine|homeware|toy|clothing|stationery)\b|\bbaby(?:$| (?:and |food|care|child|meal|milk|product))|^(?:home|health)(?: and)?(?: garden| living| wellness| ent\w*)?$/,
  ],
  ['<prepared>', /\b(?:ready meal|food to go|sandwich|cooked meat)$/],
  ['frozen', /^(?!.*\b(?:fresh|chilled)\b).*\b(?:frozen|freezer)\b/],
  [
    '<cupboard>',
    /\b(?:cupboard|pantry|larder|ambient|tin|tinned|can|canned|jar|dried|condiment|baking)\b|^(?!.*fresh).*\bspice\b/,
  ],
  [
    '<fresh>',
    /\b(?:fresh|chilled|fridge|produce|veg|vegetable|salad|dairy|meat|fish|poultry|deli)\b/,
  ],
  ['<bakery>', /\b(?:bakery|bread)\b/],
  ['<snacks>', /\b(?:snack|treat|sweet|confectionery|crisp|biscuit)\b/],
  ['<drinks>', /^(?!.*\bfood\b).*\b(?:drink|beverage|beer|wine|spirit|alcohol|bws|licence)\b/],
];
