import sharp from 'sharp';
import { button, field, openTab, recipeCard, text } from './support/actions.js';
import { expect, fill, pickFile, save, sidewaysPhoto, test } from './support/editor.js';

const loseReply = (route) => route.fetch().then(() => route.abort());

test('a picture survives a failed upload, and other files are refused', async ({
  page,
  editDraft,
}) => {
  const { stored } = await editDraft();
  const fake = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Shopping list') };
  await pickFile(page, fake);
  await expect(text(page, /That file isn't a JPEG/)).toBeVisible();
  await pickFile(page, { ...fake, buffer: Buffer.alloc(21 * 1024 * 1024) });
  await expect(text(page, /at most 20 MB/)).toBeVisible();
  await pickFile(page, { ...fake, mimeType: 'text/plain' });
  await expect(text(page, /can't be opened as a picture/)).toBeVisible();

  await fill(page, { Title: 'Rice, pictured' });
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await pickFile(page, await sidewaysPhoto());
  await button(page, 'Retry').click();
  await expect(button(page, 'Change picture')).toBeVisible();
  await save(page);

  const { title, imageKey } = await stored();
  expect(title).toBe('Rice, pictured');
  const served = await (await page.request.get(`/media/${imageKey}`)).body();
  expect(await sharp(served).metadata()).toMatchObject({ width: 600, height: 800 });
});

test('a failed save keeps the form, and Retry finishes it', async ({ page, editDraft }) => {
  const { path, stored } = await editDraft();
  await fill(page, { Title: 'Better rice' });
  await page.route(`**${path}`, (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(text(page, /Can't reach the server/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Better rice');
  await save(page, 'Retry');
  expect(await stored()).toMatchObject({ title: 'Better rice', status: 'draft' });
});

test('a retry after a lost reply is no conflict', async ({ page, editDraft }) => {
  const { path, stored } = await editDraft();
  await fill(page, { Title: 'Better rice' });
  await page.route(`**${path}`, loseReply, { times: 1 });
  await button(page, 'Publish').click();
  await button(page, 'Retry').click();
  await expect(button(page, /^Better rice, .*Published/)).toBeVisible();
  expect((await stored()).status).toBe('published');
});

test('a first save whose reply is lost makes one recipe', async ({ page, editor, openEditor }) => {
  await openEditor('Recipes');
  await button(page, 'New recipe').click();
  await fill(page, { Title: 'Rice' });
  await page.route('**/recipes', loseReply, { times: 1 });
  await button(page, 'Save').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await save(page, 'Retry');
  expect((await editor.get('/recipes?status=all')).body.items).toMatchObject([{ title: 'Rice' }]);
});

test('a chef changed after a lost first save is one chef', async ({ page, editor, openEditor }) => {
  await openEditor('Chefs');
  await button(page, 'New chef').click();
  await fill(page, { Name: 'Ada' });
  await page.route('**/chefs', loseReply, { times: 1 });
  await button(page, 'Save').click();
  await button(page, 'Keep editing').click();
  await fill(page, { Name: 'Ada Plum' });
  await save(page);
  expect((await editor.get('/chefs')).body.items).toMatchObject([{ displayName: 'Ada Plum' }]);
});

test('what is typed during a save stays unsaved', async ({ page, editDraft }) => {
  const { path } = await editDraft();
  const typeMeanwhile = (route) => fill(page, { Title: 'Later' }).then(() => route.continue());
  await page.route(`**${path}`, typeMeanwhile, { times: 1 });
  await save(page);
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await expect(text(page, 'Discard your changes?')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Later');
});

const EXITS = {
  'the header': [(page) => button(page, 'Back').click(), 'New recipe'],
  "the browser's Back": [(page) => page.evaluate(() => history.back()), 'New recipe'],
  'its own tab': [(page) => openTab(page, 'Settings'), 'Chefs'],
  'another tab': [(page) => openTab(page, 'Home'), 'Check again'],
};

for (const [way, [leave, buttonThere]] of Object.entries(EXITS)) {
  test(`leaving unsaved changes by ${way} asks first`, async ({ page, editDraft }) => {
    const { stored } = await editDraft();
    await fill(page, { Title: 'Unsaved' });
    await leave(page);
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Title')).toHaveValue('Unsaved');

    await leave(page);
    await button(page, 'Discard').click();
    await expect(button(page, buttonThere)).toBeVisible();
    await expect(page.getByLabel('Title', { exact: true })).toHaveCount(0);
    expect((await stored()).title).toBe('Plain rice');
  });
}

test("an edit over someone's newer edit is refused", async ({ page, editor, editDraft }) => {
  const { path, stored } = await editDraft();
  async function collide(theirs, mine) {
    await editor.put(path, { ...(await stored()), title: theirs });
    await fill(page, { Title: mine });
    await button(page, 'Save').click();
    await expect(text(page, /Someone else has changed this recipe/)).toBeVisible();
    await expect(field(page, 'Title')).toHaveValue(mine);
    expect((await stored()).title).toBe(theirs);
  }

  await collide('Theirs', 'Mine');
  await button(page, 'Discard mine, load theirs').click();
  await expect(field(page, 'Title')).toHaveValue('Theirs');
  await save(page);

  await collide('Theirs again', 'Mine again');
  await save(page, 'Replace theirs with mine');
  expect((await stored()).title).toBe('Mine again');
});

test("withdrawing doesn't hide a conflict", async ({ page, server, editor, openEditor }) => {
  const recipe = await server.publishRecipe();
  await openEditor('Recipes');
  await recipeCard(page, 'Plain rice').click();
  await fill(page, { Title: 'Mine' });
  await editor.put(`/recipes/${recipe.id}`, { ...recipe, title: 'Theirs' });
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw recipe').click();
  await button(page, 'Save').click();
  await expect(text(page, /Someone else has changed this recipe/)).toBeVisible();
});
