import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { recipeFields } from '../../server/testing/fixtures.js';
import { button, field, openTab, recipeCard } from './actions.js';
import { test as base, expect } from './test.js';

export const test = base.extend({
  editor: async ({ server }, use) => use(await server.signUpEditor()),

  /** `openEditor('Chefs')` or `openEditor('Recipes')`, signed in as the editor. */
  openEditor: ({ page, editor, openApp }, use) =>
    use(async (list) => {
      await openApp(editor);
      await openTab(page, 'Settings');
      await button(page, list).click();
    }),

  /** Stores a complete draft and opens its form. `stored()` reads it back from the server. */
  editDraft: ({ page, editor, openEditor }, use) =>
    use(async (fields) => {
      const chef = await editor.post('/chefs', { displayName: 'Ada Plum', bio: '' });
      const { body } = await editor.post(
        '/recipes',
        recipeFields({ chefId: chef.body.id, ...fields }),
      );
      await openEditor('Recipes');
      await recipeCard(page, body.title).click();
      await expect(field(page, 'Title')).toHaveValue(body.title);
      const path = `/recipes/${body.id}`;
      return { path, stored: async () => (await editor.get(path)).body };
    }),
});

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

export async function choose(page, name, option) {
  await page.getByRole('button', { name: `${name}: ` }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

/** Taps Save and waits until the server has accepted the edit. */
export async function save(page, name = 'Save') {
  await Promise.all([
    page.waitForResponse(
      (reply) =>
        reply.ok() && reply.request().method() !== 'GET' && /\/(chefs|recipes)/.test(reply.url()),
    ),
    button(page, name).click(),
  ]);
}

export async function pickFile(page, file, name = 'Add picture') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await chooser.setFiles(file);
}

/** A photo of about 1.6 MB. Noise, which doesn't compress, gives it that size. */
export const heavyPhoto = async () => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp(randomBytes(1700 * 1200 * 3), {
    raw: { width: 1700, height: 1200, channels: 3 },
  })
    .jpeg({ quality: 88 })
    .toBuffer(),
});

/** A portrait photo as a phone stores it: on its side, with a tag that says so. */
export const sidewaysPhoto = async () => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp({ create: { width: 800, height: 600, channels: 3, background: '#c63' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer(),
});

export { expect };
