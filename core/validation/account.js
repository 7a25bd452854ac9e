import { toNormalised } from 'postcode';
import { z } from 'zod';
import { MAX_LIMIT_PENCE, formatPence } from '../money.js';
import { DIETS } from '../recipes.js';
import { requiredText, wholeNumber } from './fields.js';
import { servingsSchema } from './plan.js';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const CODE_LENGTH = 6;

const withoutSpaces = (text) => text.replace(/[\s\u200b-\u200d\u2060]/g, '');

// zod's own pattern refuses marks that mail allows, such as & and =. The browsers' takes sam@gmail.
const WORD = "[\\w!#$%&'*+/=?^`{|}~-]+";
const EMAIL = new RegExp(
  `^${WORD}(\\.${WORD})*@([a-z\\d][a-z\\d-]*\\.)+([a-z]{2,}|xn--[a-z\\d-]+)$`,
);

export const emailSchema = requiredText('An e-mail address', 254, 'Enter your e-mail address')
  .toLowerCase()
  // Phone keyboards curl the apostrophe in o'neill@….
  .overwrite((text) => text.replace(/’/g, "'"))
  .regex(/^[\0-\x7f]*$/, "An e-mail address can't have accents or other special letters here")
  .pipe(z.email({ pattern: EMAIL, error: 'Enter an e-mail address like name@example.com' }));

const TOO_LONG = `A password can have at most ${MAX_PASSWORD_LENGTH} characters`;

/** A password being chosen. */
export const passwordSchema = z
  .string('Choose a password')
  .min(MIN_PASSWORD_LENGTH, `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters`)
  .max(MAX_PASSWORD_LENGTH, TOO_LONG);

/** A password being checked, which is simply wrong if it is short. */
export const existingPasswordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, TOO_LONG);

const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the e-mail`;
export const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite(withoutSpaces)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

const POSTCODE_MESSAGE = 'Enter a full UK postcode, like SW1A 1AA';

/** Takes any spacing and letter case, and gives the "SW1A 1AA" form. */
export const postcodeSchema = z
  .string(POSTCODE_MESSAGE)
  .transform((text) => toNormalised(withoutSpaces(text)))
  .pipe(z.string(POSTCODE_MESSAGE));

const LIMIT_MESSAGE = `The spend limit must be from £0 to ${formatPence(MAX_LIMIT_PENCE)}, in whole pence`;
export const spendLimitPenceSchema = z
  .int(LIMIT_MESSAGE)
  .min(0, LIMIT_MESSAGE)
  .max(MAX_LIMIT_PENCE, LIMIT_MESSAGE)
  .nullable();

const DIETS_MESSAGE = `Dietary defaults can be any of: ${DIETS.join(', ')}`;
export const dietDefaultsSchema = z
  .array(z.enum(DIETS, DIETS_MESSAGE), DIETS_MESSAGE)
  .overwrite((diets) => [...new Set(diets)]);

export const signUpSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export const oneTimeCodeSchema = z.object({
  email: emailSchema,
  code: codeSchema.optional(),
  password: existingPasswordSchema.optional(),
  newPassword: passwordSchema.optional(),
  warnFirst: z.boolean().optional(),
});

export const newPasswordSchema = z.object({
  password: passwordSchema,
  currentPassword: z.string('Enter your password').max(MAX_PASSWORD_LENGTH, TOO_LONG).nullish(),
});

/** An omitted field stays as it is, and null clears it. */
export const profileChangesSchema = z.object({
  postcode: postcodeSchema.nullish(),
  defaultServings: servingsSchema.nullish(),
  spendLimitPence: spendLimitPenceSchema.optional(),
  dietDefaults: dietDefaultsSchema.nullish(),
  weekStartsOn: wholeNumber('The first day of the week', 1, 7).nullish(),
});
