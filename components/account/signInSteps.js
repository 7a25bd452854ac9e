import { z } from 'zod';
import {
  CODE_LENGTH,
  codeSchema,
  emailSchema,
  existingPasswordSchema,
  MIN_PASSWORD_LENGTH,
  passwordSchema,
  signInSchema,
  signUpSchema,
} from '../../core/validation/account.js';
import { requestCode, signIn, signInWithCode, signUp } from '../../store/account';

const EMAIL = {
  name: 'email',
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};
const CODE = {
  name: 'code',
  label: 'One-time code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
};
const PASSWORD = {
  name: 'password',
  label: 'Password',
  secret: true,
  autoComplete: 'current-password',
};
const CHOSEN = {
  secret: true,
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  autoComplete: 'new-password',
};

const askSchema = z.object({ email: emailSchema });
const enterSchema = askSchema.extend({ code: codeSchema });

const CODE_INSTEAD = { label: 'E-mail me a code instead', to: 'askForCode', variant: 'text' };
const PASSWORD_INSTEAD = { label: 'Use a password instead', to: 'signIn', variant: 'text' };

const asking = {
  fields: [EMAIL],
  submit: 'Send code',
  schema: askSchema,
  send: requestCode,
  links: [PASSWORD_INSTEAD],
};
const entering = (askStep) => ({
  title: 'Check your e-mail',
  intro: (email) => `Enter the ${CODE_LENGTH} digits sent to ${email}.`,
  send: (values) => signInWithCode({ ...values, warnFirst: true }),
  links: [{ label: 'Get a new code', to: askStep }, PASSWORD_INSTEAD],
});

/** The forms of Sign in. `send` gets what `schema` passes, and success leads to `next`, if any. */
export const STEPS = {
  signIn: {
    title: 'Welcome back',
    fields: [EMAIL, PASSWORD],
    submit: 'Sign in',
    schema: signInSchema,
    send: signIn,
    links: [
      { label: 'Create an account', to: 'signUp' },
      { label: 'Forgot password?', to: 'askToReset', variant: 'text' },
      CODE_INSTEAD,
    ],
  },
  signUp: {
    title: 'Create your account',
    intro: () => 'Every recipe is free, with no adverts or subscription.',
    fields: [EMAIL, { ...PASSWORD, ...CHOSEN }],
    submit: 'Sign up',
    schema: signUpSchema,
    send: signUp,
    links: [{ label: 'I already have an account', to: 'signIn' }, CODE_INSTEAD],
  },
  askForCode: {
    ...asking,
    title: 'Use a one-time code',
    intro: () => "We'll e-mail you a code. If you're new, it creates your account.",
    next: 'enterCode',
  },
  enterCode: { ...entering('askForCode'), fields: [CODE], submit: 'Sign in', schema: enterSchema },
  askToReset: {
    ...asking,
    title: 'Choose a new password',
    intro: () => "We'll e-mail you a code to enter with it. Your other devices will be signed out.",
    next: 'reset',
  },
  reset: {
    ...entering('askToReset'),
    fields: [CODE, { ...CHOSEN, name: 'newPassword', label: 'New password' }],
    submit: 'Save and sign in',
    schema: enterSchema.extend({ newPassword: passwordSchema }),
  },
};

/** Follows a step whose code was right, where the account's password would keep everything. */
export const offerToKeep = (step) => ({
  ...step,
  title: 'Keep everything?',
  intro: (email) => `${email} was signed up with a password. Enter it and nothing is lost.`,
  fields: [{ ...PASSWORD, label: 'Current password' }],
  submit: 'Keep everything',
  schema: step.schema.extend({ password: existingPasswordSchema }),
  links: step.links
    .filter((link) => link !== PASSWORD_INSTEAD)
    .map((link) => ({ ...link, variant: 'text' })),
});
