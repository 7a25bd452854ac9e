import { recipeFields } from '../server/testing/fixtures.js';
import { button, doubleTap, field, notice, openTab, recipeCard, text } from './support/actions.js';
import { choose, expect, fill, pickFile, save, sidewaysPhoto, test } from './support/editor.js';

test('Check 2: Publishing', async ({ page, editor, cook, openApp, openEditor }) => {
  await openEditor('Chefs');
  await button(page, 'New chef').click();
  await fill(page, { Name: 'Ada Plum', Bio: 'Cooks with fruit.' });
  await button(page, 'Save').click();
  await expect(button(page, 'Ada Plum')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Recipes').click();
  await button(page, 'New recipe').click();
  await fill(page, { Title: 'Plum rice', 'Other tags': 'Fruity, ', 'Cooking (min)': ' 20 ' });
  await choose(page, 'Chef', 'Ada Plum');
  await button(page, 'Cookbook').click();
  await button(page, 'Vegan').click();
  await button(page, 'Decrease servings').click();
  for (const row of ['ingredient', 'ingredient', 'step', 'step']) {
    await button(page, `Add ${row}`).click();
  }
  await fill(page, {
    'Ingredient 1 name': 'Basmati rice',
    'Ingredient 1 quantity': ' 250 ',
    'Ingredient 1 search term': 'rice',
    'Ingredient 2 name': 'Salt',
    'Ingredient 2 quantity': '1/2',
    'Step 1 instructions': 'Rinse the rice.',
    'Step 2 instructions': 'Boil it.',
    'Step 2 timer (min)': '0,5',
    'Energy (kcal)': '310',
    'Protein (g)': '6,5',
    'Fat (g)': '0',
    'Carbs (g)': '68',
  });
  await choose(page, 'Ingredient 2 unit', 'tsp');
  await button(page, 'Pantry').last().click();
  await button(page, 'Ingredient 2 used in steps: None').click();
  await page.getByRole('checkbox', { name: '2. Boil it.' }).press('Space');
  await expect(page.getByRole('checkbox', { name: '2. Boil it.' })).toBeChecked();
  await button(page, 'Done').click();
  await button(page, 'Publish').click();

  await expect(button(page, 'Plum rice, Ada Plum · 20 min, Published')).toBeVisible();
  await openTab(page, 'Home');
  await expect(button(page, /^Plum rice, .*Vegan/)).toBeVisible();

  await openApp(cook);
  await expect(recipeCard(page, 'Plum rice')).toBeVisible();
  const [{ id }] = (await editor.get('/recipes')).body.items;
  expect((await cook.get(`/recipes/${id}`)).body).toMatchObject({
    source: 'cookbook',
    tags: ['vegan', 'fruity'],
    baseServings: 3,
    nutritionPerServing: { kcal: 310, proteinG: 6.5, fatG: 0, carbG: 68 },
    ingredients: [
      { name: 'Basmati rice', quantity: 250, unit: 'g', searchTerm: 'rice', pantry: false },
      { name: 'Salt', quantity: 0.5, unit: 'tsp', pantry: true, stepRefs: [2] },
    ],
    steps: [{ timerSec: null }, { text: 'Boil it.', timerSec: 30 }],
  });
});

test('Check 3: Publish validation', async ({ page, editor, openEditor }) => {
  await editor.post('/chefs', { displayName: 'Ada Plum', bio: '' });
  await openEditor('Recipes');
  await button(page, 'New recipe').click();
  await choose(page, 'Chef', 'Ada Plum');
  await button(page, 'Add ingredient').click();
  await expect(field(page, 'Ingredient 1 name')).toBeFocused();
  await fill(page, { Title: 'Rice', 'Ingredient 1 name': 'rice', 'Ingredient 1 quantity': '400' });
  await save(page);
  await button(page, 'Publish').click();

  await expect(text(page, 'Add at least one step')).toBeVisible();
  const { items } = (await editor.get('/recipes?status=all')).body;
  expect(items).toMatchObject([{ title: 'Rice', status: 'draft' }]);
});

test('publishing lists all that is missing, and an empty draft saves once', async ({
  page,
  openEditor,
}) => {
  await openEditor('Recipes');
  await button(page, 'New recipe').click();
  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
    'Add a title',
    'Choose a chef',
    'Add at least one ingredient',
    'Add at least one step',
    'Add the preparation or cooking time',
  ]);

  await button(page, 'Keep editing').click();
  await button(page, 'Save').dblclick();
  await button(page, 'Dismiss').click();
  await save(page);
  await button(page, 'Back').click();
  await expect(recipeCard(page, 'Untitled recipe')).toHaveCount(1);
});

test('a recipe without times stays a draft', async ({ page, editDraft }) => {
  const { stored } = await editDraft();
  await fill(page, { 'Prep (min)': '', 'Cooking (min)': '0' });
  await button(page, 'Publish').click();
  await expect(text(page, 'Add the preparation or cooking time')).toBeVisible();
  expect((await stored()).status).toBe('draft');
});

test('a recipe published through the API without times is not Quick', async ({
  page,
  server,
  cook,
  openApp,
}) => {
  await server.publishRecipe({ prepMin: undefined, cookMin: undefined });
  expect((await cook.get('/recipes?tag=quick')).body.items).toEqual([]);
  await openApp(cook);
  await recipeCard(page, 'Plain rice').click();
  await expect(button(page, 'Cook')).toBeVisible();
  await expect(page.getByText(/\b0\smin/)).toHaveCount(0);
});

test('two rows removed in a row can both be undone', async ({ page, editDraft }) => {
  const steps = [{ text: 'Rinse' }, { text: 'Wait' }, { text: 'Boil' }];
  const { stored } = await editDraft({ steps });
  await doubleTap(page, button(page, 'Remove step 1'));
  await expect(field(page, 'Step 1 instructions')).toHaveValue('Wait');
  await button(page, 'Remove step 1').click();
  for (const row of ['Rinse', 'Wait'])
    await button(notice(page, `"${row}" removed`), 'Undo').click();
  await save(page);
  expect(await stored()).toMatchObject({ steps, ingredients: [{ stepRefs: [1] }] });
});

test('a mistake is named beside its field', async ({ page, editDraft }) => {
  const { stored } = await editDraft();
  const before = await stored();
  await fill(page, { 'Ingredient 1 quantity': 'a handful', 'Energy (kcal)': '300' });
  await button(page, 'Save').click();

  const quantity = field(page, 'Ingredient 1 quantity');
  await expect(quantity).toHaveAccessibleDescription('Type just a number, such as 250 or 1/2');
  await expect(quantity).toBeFocused();
  await expect(text(page, 'Fill in all four, or none')).toHaveCount(3);
  await fill(page, { 'Energy (kcal)': '', 'Ingredient 1 quantity': '0' });
  await expect(quantity).toHaveAccessibleDescription('Ingredient quantity must be more than 0');
  await expect(text(page, 'Fill in all four, or none')).toHaveCount(0);
  expect(await stored()).toEqual(before);
});

test('references follow steps that move, go and come back', async ({ page, editDraft }) => {
  const { stored } = await editDraft({
    ingredients: [{ name: 'rice', quantity: 400, unit: 'g', stepRefs: [1, 3] }],
    steps: [{ text: 'Rinse' }, { text: 'Wait' }, { text: 'Boil' }],
  });
  const usedIn = (steps) => button(page, `Ingredient 1 used in steps: ${steps}`);

  await button(page, 'Move step 1 down').click();
  await expect(usedIn('2, 3')).toBeVisible();
  await button(page, 'Remove step 3').click();
  await expect(usedIn('2')).toBeVisible();
  await button(page, 'Undo').click();
  await save(page);
  await button(page, 'Move step 3 up').click();
  await button(page, 'Remove step 3').click();
  await save(page);

  expect(await stored()).toMatchObject({
    ingredients: [{ stepRefs: [2] }],
    steps: [{ text: 'Wait' }, { text: 'Boil' }],
  });
});

test('withdrawing hides a recipe, which can be published again', async ({
  page,
  server,
  cook,
  openEditor,
}) => {
  const { id } = await server.publishRecipe();
  const cookSees = async () => (await cook.get(`/recipes/${id}`)).status === 200;
  await openEditor('Recipes');
  await recipeCard(page, 'Plain rice').click();

  await fill(page, { Title: '' });
  await button(page, 'Save').click();
  await expect(text(page, 'Add a title')).toBeVisible();
  await button(page, 'Keep editing').click();
  await fill(page, { Title: 'Rice' });

  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw recipe').click();
  await expect(text(page, /^Withdrawn\./)).toBeVisible();
  expect(await cookSees()).toBe(false);

  await button(page, 'Publish').click();
  await expect(button(page, /^Rice, .*Published/)).toBeVisible();
  expect(await cookSees()).toBe(true);
});

test('the list pages, searches and filters by status', async ({
  page,
  server,
  editor,
  openEditor,
}) => {
  for (let n = 10; n < 35; n += 1)
    await editor.post('/recipes', recipeFields({ title: `No ${n}` }));
  await server.publishRecipe({ title: 'Yam stew' });
  await openEditor('Recipes');
  await recipeCard(page, 'No 10').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(recipeCard(page, 'No 34')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.getByRole('searchbox', { name: 'Search all recipes' }).fill('yam');
  await expect(button(page, /, (Draft|Published)$/)).toHaveText([/Yam stew/]);
  await button(page, 'Draft').click();
  await expect(text(page, 'No recipes match')).toBeVisible();
});

test('a chef is edited, and deleted only without recipes', async ({
  page,
  server,
  editor,
  openEditor,
}) => {
  await server.publishRecipe();
  await editor.post('/chefs', { displayName: 'Ada', bio: '' });
  const chefs = async () => (await editor.get('/chefs')).body.items;
  async function remove(name) {
    await button(page, name).click();
    await button(page, 'Delete').click();
    await button(page, 'Delete chef').click();
  }

  await openEditor('Chefs');
  await button(page, 'Ada').click();
  await fill(page, { Name: ' ' });
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription("Enter the chef's name");
  await fill(page, { Name: 'Ada Plum' });
  await pickFile(page, await sidewaysPhoto());
  await expect(button(page, 'Change picture')).toBeVisible();
  await save(page);
  expect((await chefs())[0]).toMatchObject({
    displayName: 'Ada Plum',
    imageKey: expect.any(String),
  });

  await remove('Ada Plum');
  await expect(button(page, 'New chef')).toBeVisible();
  await remove('Test Kitchen');
  await expect(text(page, "A chef with recipes can't be deleted")).toBeVisible();
  expect(await chefs()).toMatchObject([{ displayName: 'Test Kitchen' }]);
});

test('a cook sees no editor rows', async ({ page, cook, openApp }) => {
  await openApp(cook);
  await openTab(page, 'Settings');
  await expect(button(page, /^Sign out/)).toBeVisible();
  await expect(button(page, /^(Recipes|Chefs)$/)).toHaveCount(0);
});
