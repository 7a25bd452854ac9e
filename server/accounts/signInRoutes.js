import { z } from 'zod';
import { oneTimeCodeSchema, signInSchema, signUpSchema } from '../../core/validation/account.js';
import { ApiError } from '../errors.js';
import { MINUTE, addressOf, createAllowance } from '../http/rateLimits.js';
import { createCode, signInWithCode } from './codes.js';
import { createCodeSender } from './codeSender.js';
import { limitGuesses } from './guessLimits.js';
import { signInWithPassword, signUp } from './passwords.js';
import { endSession, renewSession } from './sessions.js';
import { issueTokens, readToken, signedOut } from './tokens.js';

// Each of these costs an argon2 hash, yet a whole office may arrive from one address.
const SIGN_INS_PER_MINUTE = 1000;

const refreshSchema = z.object({ refreshToken: z.string() });

const open = (summary, body) => ({ config: { access: 'public' }, schema: { summary, body } });

export default async function signInRoutes(app) {
  const { db } = app;
  const tokensFor = ({ user, session }) => issueTokens(app, user, session);
  const sendCode = createCodeSender(app.config);
  const passwordAttempt = limitGuesses(app);
  const codeAttempt = limitGuesses(app);
  const signIns = createAllowance(app, {
    max: Math.max(SIGN_INS_PER_MINUTE, app.config.rateLimitPerMinute),
    timeWindow: MINUTE,
    keyOf: addressOf,
  });
  const codesSent = createAllowance(app, {
    max: 5,
    timeWindow: 15 * MINUTE,
    keyOf: (request) => request.body.email,
    reason: 'Too many codes were asked for',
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
    const { email } = request.body;
    await codesSent.take(request);
    await sendCode(email, await createCode(db, email));
    return reply.code(202).send({});
  }

  app.post(
    '/auth/otp',
    open('Mail a one-time code, or sign in or up with one', oneTimeCodeSchema),
    async (request, reply) => {
      await signIns.take(request);
      if (!request.body.code) return askForCode(request, reply);

      const signedIn = await codeAttempt(request, () => signInWithCode(db, request.body));
      if (!signedIn) {
        throw new ApiError(401, 'wrong_code', 'That code is wrong or has expired');
      }
      return { ...tokensFor(signedIn), ...(signedIn.passwordRemoved && { passwordRemoved: true }) };
    },
  );

  app.post('/auth/refresh', open('Get new tokens', refreshSchema), async (request) => {
    const claims = readToken(app, 'refresh', request.body.refreshToken);
    const renewed = claims && (await renewSession(db, claims.sid, claims.generation));
    if (!renewed) throw signedOut();
    return tokensFor(renewed);
  });

  app.post('/auth/logout', open('Sign this device out', refreshSchema), async (request, reply) => {
    const claims = readToken(app, 'refresh', request.body.refreshToken);
    if (claims) await endSession(db, claims.sid);
    return reply.code(204).send();
  });
}
