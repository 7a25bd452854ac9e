import { emailSchema } from '../../core/validation/account.js';
import { grantEditor } from '../accounts/users.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../database/open.js';
import { StartupError } from '../errors.js';

export async function grantEditorCommand(typedEmail) {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw new StartupError("Give the account's e-mail address, like name@example.com.");

  const db = await openDatabase(readConfig());
  try {
    if (!(await grantEditor(db, email))) {
      throw new StartupError(
        `No account has the address ${email}. Sign up first, and use the server's DATA_DIR or DATABASE_URL here.`,
      );
    }
    console.log(`${email} is now an editor.`);
  } finally {
    await db.destroy();
  }
}
