import { z } from 'zod';
import { oneTimeCodeSchema, signInSchema, signUpSchema } from '../../core/validation/account.js';
import { ApiError } from '../errors.js';
import { MINUTE, addressOf, createAllowance } from '../http/rateLimits.js';
import { checkCode, issueCode } from './codes.js';
import { createCodeSender } from './codeSender.js';
import { hasUnprovenPassword, signInWithCode } from './codeSignIn.js';
import { limitCodeGuesses, limitCodesSent, limitPasswordGuesses } from './limits.js';
import { signInWithPassword, signUp } from './passwords.js';
import { secretMatches } from './secrets.js';
import { endSession, renewSession, whySessionEnded } from './sessions.js';
import { issueTokens, readToken, signedOut } from './tokens.js';
import { findUserRow } from './users.js';

// Each of these costs an argon2 hash, yet a whole office may arrive from one address.
const SIGN_INS_PER_MINUTE = 1000;

const refreshSchema = z.object({ refreshToken: z.string() });
// A session's id is as hard to guess as its tokens, but can do nothing except end it.
const signOutSchema = z.union([refreshSchema, z.object({ sessionId: z.string() })]);

const wrongCode = () => new ApiError(401, 'wrong_code', 'That code is wrong or has expired');

const open = (summary, body) => ({ config: { access: 'public' }, schema: { summary, body } });

export default async function signInRoutes(app) {
  const { db } = app;
  const tokensFor = ({ user, session }) => issueTokens(app, user, session);
  const sendCode = createCodeSender(app.config);
  const passwordAttempt = limitPasswordGuesses(app);
  const codeAttempt = limitCodeGuesses(app);
  const codeMailing = limitCodesSent(app);
  const signIns = createAllowance(app, {
    max: Math.max(SIGN_INS_PER_MINUTE, app.config.rateLimitPerMinute),
    timeWindow: MINUTE,
    keyOf: addressOf,
  });

  app.post('/auth/signup', open('Create an account', signUpSchema), async (request, reply) => {
    await signIns.take(request);
    const signedIn = await signUp(db, request.body);
    return reply.code(201).send(tokensFor(signedIn));
  });

  app.post('/auth/login', open('Sign in with a password', signInSchema), async (request) => {
    await signIns.take(request);
    const signedIn = await passwordAttempt(request, () => signInWithPassword(db, request.body));
    if (!signedIn) throw new ApiError(401, 'wrong_credentials', 'Wrong e-mail or password');
    return tokensFor(signedIn);
  });

  async function askForCode(request, reply) {
    if (!sendCode) {
      const message = 'One-time codes are unavailable on this server. Use a password instead.';
      throw new ApiError(503, 'codes_unavailable', message);
    }
    const asker = { email: request.body.email, address: addressOf(request) };
    await codeMailing(request, () => issueCode(db, asker, sendCode));
    return reply.code(202).send({});
  }

  /** The hash of the password given with a code, where the account has one to check it against. */
  async function checkPasswordGiven(request) {
    const { email, password } = request.body;
    const user = password && (await findUserRow(db, email));
    if (!hasUnprovenPassword(user)) return undefined;
    const right = await passwordAttempt(request, () => secretMatches(user.passwordHash, password));
    if (!right) throw new ApiError(401, 'wrong_credentials', 'That password is wrong');
    return user.passwordHash;
  }

  // The code is checked first, so that only the address's owner learns anything of the account.
  async function enterCode(request) {
    const { email, code, password, newPassword, warnFirst } = request.body;
    const guess = { email, code, address: addressOf(request) };
    const codeKey = await codeAttempt(request, () => checkCode(db, guess));
    if (!codeKey) throw wrongCode();

    const signedIn = await signInWithCode(app, codeKey, {
      knownHash: await checkPasswordGiven(request),
      mayRemove: !warnFirst && !password,
      newPassword,
    });
    if (!signedIn) throw wrongCode();
    return { ...tokensFor(signedIn), ...(signedIn.passwordRemoved && { passwordRemoved: true }) };
  }

  app.post(
    '/auth/otp',
    open('Mail a one-time code, or sign in or up with one', oneTimeCodeSchema),
    async (request, reply) => {
      await signIns.take(request);
      return request.body.code ? enterCode(request) : askForCode(request, reply);
    },
  );

  app.post('/auth/refresh', open('Get new tokens', refreshSchema), async (request) => {
    const claims = readToken(app, 'refresh', request.body.refreshToken);
    const renewed = claims && (await renewSession(db, claims.sid, claims.generation));
    if (!renewed) throw signedOut(await whySessionEnded(db, claims));
    return tokensFor(renewed);
  });

  app.post('/auth/logout', open('Sign a device out', signOutSchema), async ({ body }, reply) => {
    const sessionId = body.sessionId ?? readToken(app, 'refresh', body.refreshToken)?.sid;
    if (sessionId) await endSession(db, sessionId);
    return reply.code(204).send();
  });
}
