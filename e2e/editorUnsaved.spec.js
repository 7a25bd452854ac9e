import { PASSWORD } from '../server/testing/fixtures.js';
import { button, field, openTab, recipeCard, text } from './support/actions.js';
import { storedOn } from './support/device.js';
import { expect, fill, save, test } from './support/editor.js';

const onDevice = (page) => expect.poll(async () => (await storedOn(page)).text);

async function openList(page, list) {
  await openTab(page, 'Settings');
  await button(page, list).click();
}

async function restart(page, lastTyped) {
  await onDevice(page).toContain(lastTyped);
  page.once('dialog', (question) => question.accept());
  await page.reload();
}

async function signIn(page, { email }) {
  await fill(page, { 'E-mail': email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await button(page, 'Not now').click();
}

async function signOut(page) {
  await openTab(page, 'Settings');
  await button(page, /^Sign out/).click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
}

/** Types a new recipe, and has the server end the session before it is saved. */
async function loseSession({ page, server, editor, openEditor }) {
  await openEditor('Recipes');
  await button(page, 'New recipe').click();
  await fill(page, { Title: 'Secret stew' });
  await editor.post('/auth/logout', { sessionId: server.app.jwt.decode(editor.accessToken).sid });
  await button(page, 'Save').click();
  await expect(field(page, 'E-mail')).toBeVisible();
  await onDevice(page).toContain('heldOver');
}

test('an unsaved recipe survives the app closing, until it is saved', async ({
  page,
  editDraft,
}) => {
  const { stored } = await editDraft();
  await button(page, 'Add step').click();
  await fill(page, { Title: 'Better rice', 'Step 2 instructions': 'Fluff it.' });
  await restart(page, 'Fluff it.');
  await openList(page, 'Recipes');
  await expect(text(page, 'Unsaved changes to Better rice')).toBeVisible();
  await recipeCard(page, 'Plain rice').click();
  await expect(field(page, 'Step 2 instructions')).toHaveValue('Fluff it.');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await save(page);
  expect(await stored()).toMatchObject({
    title: 'Better rice',
    steps: [{}, { text: 'Fluff it.' }],
  });
  await onDevice(page).not.toContain('Fluff it.');
});

test('an unsaved chef survives the app closing, until it is discarded', async ({
  page,
  openEditor,
}) => {
  await openEditor('Chefs');
  await button(page, 'New chef').click();
  await fill(page, { Bio: 'Cooks with fruit.' });
  await restart(page, 'Cooks with fruit.');
  await openList(page, 'Chefs');
  await button(page, 'Continue').click();
  await expect(field(page, 'Bio')).toHaveValue('Cooks with fruit.');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await onDevice(page).not.toContain('Cooks with fruit.');
  await expect(button(page, 'Continue')).toHaveCount(0);
});

test("a restored form still can't overwrite a newer edit unasked", async ({
  page,
  editor,
  editDraft,
}) => {
  const { path, stored } = await editDraft();
  await fill(page, { Title: 'My rice' });
  await editor.put(path, { ...(await stored()), title: 'Their rice' });
  await restart(page, 'My rice');
  await openList(page, 'Recipes');
  await button(page, 'Continue').click();
  await button(page, 'Save').click();
  await expect(text(page, /Someone else has changed this recipe/)).toBeVisible();
});

test('an unsaved recipe waits for its editor after the session ends', async ({
  page,
  server,
  editor,
  openEditor,
}) => {
  await loseSession({ page, server, editor, openEditor });
  await page.reload();
  await signIn(page, editor);
  await openList(page, 'Recipes');
  await button(page, 'Continue').click();
  await expect(field(page, 'Title')).toHaveValue('Secret stew');
  await save(page);
  await onDevice(page).not.toContain('heldOver');
});

test('another editor never sees it, and signing out clears it', async ({
  page,
  server,
  editor,
  openEditor,
}) => {
  await loseSession({ page, server, editor, openEditor });
  await signIn(page, await server.signUpEditor());
  await openList(page, 'Recipes');
  await button(page, 'New recipe').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await signOut(page);
  await onDevice(page).not.toContain('Secret stew');
});

test('an account deleted elsewhere leaves nothing unsaved behind', async ({
  page,
  editor,
  openEditor,
}) => {
  await openEditor('Recipes');
  await button(page, 'New recipe').click();
  await fill(page, { Title: 'Secret stew' });
  await onDevice(page).toContain('Secret stew');
  await editor.delete('/account');
  await button(page, 'Save').click();
  await expect(text(page, /account has been deleted/)).toBeVisible();
  await onDevice(page).toBe('');
});
