const sampleKitchen = (displayName, speciality) => ({
  displayName,
  bio: `${speciality} This is a sample kitchen that comes with the app, not a real chef.`,
});

/** The chefs that sample recipes are credited to, by the key in each recipe's `kitchen`. */
export const SAMPLE_KITCHENS = {
  weeknight: sampleKitchen('Sample Weeknight Kitchen', 'Dinners in half an hour or less.'),
  vegPatch: sampleKitchen('Sample Veg Kitchen', 'Vegetables, beans and lentils, mostly vegan.'),
  family: sampleKitchen('Sample Family Kitchen', 'Pies, traybakes and other old favourites.'),
  bistro: sampleKitchen('Sample Bistro Kitchen', 'Restaurant dishes for an evening in.'),
};
