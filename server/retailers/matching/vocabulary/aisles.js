const NOT_FOOD =
  /\b(?:pet|cat|(?<!hot )dog|toddler|infant|household|cleaning|laundry|beauty|toiletry|pharmacy|medicine|homeware|toy|clothing|stationery|cosmetic|skincare|haircare|wellness|wellbeing|vitamin|candle|cookware|kitchenware|electrical|diy|outdoor|gardening|garden(?! (?:pea|veg|salad|herb))|home(?! ?(?:bak|cook|made)))\b|\bbaby(?:$| (?:and |food|care|child|meal|milk|product))|^health(?:$| and)/;
const CUPBOARD =
  /\b(?:cupboard|pantry|larder|ambient|tin|tinned|can|canned|jar|dried|condiment|baking)\b|^(?!.*fresh).*\bspice\b/;

/**
 * What a shop's category says, whatever the shop calls its aisles. The first pattern that fits
 * decides, and a category that fits none says nothing.
 */
export const AISLES = [
  [NOT_FOOD, ['<nonfood>']],
  [/\b(?:ready meal|food to go|sandwich)$/, ['<prepared>']],
  [/^(?!.*\b(?:fresh|chilled)\b).*\b(?:frozen|freezer)\b/, ['frozen']],
  [CUPBOARD, ['<cupboard>']],
  [/\b(?:fresh|produce|veg|vegetable|salad|fruit$)\b/, ['<fresh>']],
  [/\b(?:chilled|fridge|dairy|meat|fish|poultry|deli)\b/, ['<fresh>', '<chilled>']],
  [/\b(?:bakery|bread)\b/, ['<bakery>']],
  [
    /\b(?:snack|treat|sweet(?! (?:potato|pepper|corn))|confectionery|crisp|biscuit)\b/,
    ['<snacks>'],
  ],
  [
    /^(?!.*\bfood\b).*\b(?:drink|beverage|beer|wine(?! vinegar)|spirit|alcohol|licence|bws)\b/,
    ['<drinks>'],
  ],
];
