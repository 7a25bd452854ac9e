import sharp from 'sharp';
import { button, field, openTab, recipeCard, text } from './support/actions.js';
import { expect, fill, heavyPhoto, pickFile, save, sidewaysPhoto, test } from './support/editor.js';
import { cutOff, loseReplies } from './support/faults.js';

/** Lets the next change to `path` arrive, then drops its reply and every call after it. */
async function dropOutAfter(page, path) {
  let dropped = false;
  const handle = (route) => {
    if (dropped) return route.abort();
    const request = route.request();
    dropped = request.method() !== 'GET' && request.url().endsWith(path);
    return dropped ? route.fetch().then(() => route.abort()) : route.fallback();
  };
  await page.route('**/*', handle);
  return () => page.unroute('**/*', handle);
}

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

test('a 1.6 MB photo uploads at 750 kbit/s', async ({ page, editDraft }) => {
  await editDraft();
  const photo = await heavyPhoto();
  expect(photo.buffer.length).toBeGreaterThan(1.55e6);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Network.enable');
  await browser.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 150,
    downloadThroughput: -1,
    uploadThroughput: 750000 / 8,
  });
  await pickFile(page, photo);
  await expect(button(page, 'Change picture')).toBeVisible({ timeout: 45000 });
});

test('a failed save keeps the form, and Retry finishes it', async ({ page, editDraft }) => {
  const { path, stored } = await editDraft();
  await fill(page, { Title: 'Better rice' });
  const mend = await cutOff(page, `**${path}`);
  await button(page, 'Save').click();
  await expect(text(page, /Can't reach the server/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Better rice');
  await mend();
  await save(page, 'Retry');
  expect(await stored()).toMatchObject({ title: 'Better rice', status: 'draft' });
});

test('one lost reply goes unnoticed', async ({ page, editDraft }) => {
  const { path, stored } = await editDraft();
  await fill(page, { Title: 'Better rice' });
  await loseReplies(page, 'PUT', `**${path}`, 1);
  await loseReplies(page, 'POST', `**${path}/publish`, 1);
  await button(page, 'Publish').click();
  await expect(button(page, /^Better rice, .*Published/)).toBeVisible();
  expect((await stored()).status).toBe('published');
});

const OUTCOMES = [
  ['Save', '', 'Saved', 'draft'],
  ['Publish', '', 'Saved, but not published yet', 'draft'],
  ['Publish', '/publish', 'Better rice is published', 'published'],
];

for (const [action, call, outcome, status] of OUTCOMES) {
  test(`${action} that loses the connection ends with "${outcome}"`, async ({
    page,
    editDraft,
  }) => {
    const { path, stored } = await editDraft();
    await fill(page, { Title: 'Better rice' });
    const reconnect = await dropOutAfter(page, path + call);
    await button(page, action).click();
    await expect(text(page, 'That may not have gone through')).toBeVisible();
    await reconnect();
    await expect(text(page, outcome)).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await fill(page, { Title: 'Best rice' });
    await save(page);
    expect(await stored()).toMatchObject({ title: 'Best rice', status });
  });
}

test.describe("when the server can't be asked what happened", () => {
  async function failUnseen(page, action, method, path) {
    await page.route(/\/(recipes|chefs)\/[^/]+$/, (route) =>
      route.request().method() === 'GET' ? route.abort() : route.fallback(),
    );
    const mend = await loseReplies(page, method, `**${path}`);
    await button(page, action).click();
    await button(page, 'Keep editing').click();
    await mend();
  }

  test("a form's own lost save is no conflict", async ({ page, editDraft }) => {
    const { path, stored } = await editDraft();
    await fill(page, { Title: 'Better rice' });
    await failUnseen(page, 'Save', 'PUT', path);
    await fill(page, { Title: 'Best rice' });
    await save(page);
    expect((await stored()).title).toBe('Best rice');
  });

  test('a save after a lost Publish says first that it would go live', async ({
    page,
    editDraft,
  }) => {
    const { path, stored } = await editDraft();
    await failUnseen(page, 'Publish', 'POST', `${path}/publish`);
    await fill(page, { Title: 'Half-finished' });
    await button(page, 'Save').click();
    await expect(text(page, /^This recipe is now published/)).toBeVisible();
    expect((await stored()).title).toBe('Plain rice');
    await button(page, 'Keep editing').click();
    await save(page);
    expect(await stored()).toMatchObject({ title: 'Half-finished', status: 'published' });
  });

  test('a chef changed after a lost first save is one chef', async ({
    page,
    editor,
    openEditor,
  }) => {
    await openEditor('Chefs');
    await button(page, 'New chef').click();
    await fill(page, { Name: 'Ada' });
    await failUnseen(page, 'Save', 'POST', '/chefs');
    await fill(page, { Name: 'Ada Plum' });
    await save(page);
    expect((await editor.get('/chefs')).body.items).toMatchObject([{ displayName: 'Ada Plum' }]);
  });
});

test('a first save whose reply is lost makes one recipe', async ({ page, editor, openEditor }) => {
  await openEditor('Recipes');
  await button(page, 'New recipe').click();
  await fill(page, { Title: 'Rice' });
  const mend = await loseReplies(page, 'POST', '**/recipes');
  await button(page, 'Save').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await mend();
  await save(page, 'Retry');
  expect((await editor.get('/recipes?status=all')).body.items).toMatchObject([{ title: 'Rice' }]);
});

test('Back during a failing Publish still shows the error', async ({ page, editDraft }) => {
  const { path } = await editDraft();
  await page.route(`**${path}/publish`, async (route) => {
    await button(page, 'Back').click();
    await expect(button(page, 'New recipe')).toBeVisible();
    await route.fulfill({ status: 422, json: { code: 'not_publishable', message: 'Add a title' } });
  });
  await button(page, 'Publish').click();
  await expect(text(page, "The recipe wasn't published. Add a title")).toBeVisible();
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

test('replacing a version that has been published says that it goes live', async ({
  page,
  editor,
  editDraft,
}) => {
  const { path, stored } = await editDraft();
  await editor.put(path, { ...(await stored()), title: 'Theirs' });
  await editor.post(`${path}/publish`);
  await fill(page, { Title: 'Mine' });
  await button(page, 'Save').click();
  await expect(text(page, /cooks will see it straight away/)).toBeVisible();
  await save(page, 'Replace theirs and publish mine');
  expect(await stored()).toMatchObject({ title: 'Mine', status: 'published' });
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
