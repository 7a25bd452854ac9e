import sharp from 'sharp';
import { savePicture } from '../../server/media/store.js';

/** Publishes a recipe with a picture and three steps, of which the first two have timers. */
export async function publishDinner(server, title) {
  const create = { width: 600, height: 400, channels: 3, background: 'tomato' };
  return server.publishRecipe({
    title,
    imageKey: await savePicture(server.db, await sharp({ create }).png().toBuffer()),
    baseServings: 4,
    ingredients: [
      { name: 'Rice', quantity: 400, unit: 'g', stepRefs: [1] },
      { name: 'Stock', quantity: 0.5, unit: 'l', stepRefs: [2] },
    ],
    steps: [
      { text: 'Soak the rice.', timerSec: 600 },
      { text: 'Simmer it in the stock.', timerSec: 90 },
      { text: `Serve the ${title}.` },
    ],
  });
}
