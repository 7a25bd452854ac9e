import { BlockList, isIPv6 } from 'node:net';
import nodemailer from 'nodemailer';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import { ApiError } from '../errors.js';
import { CODE_LIFETIME_MINUTES } from './codes.js';

// Well inside the app's 15 s, so that a dead mail server gets its own message.
const SMTP_TIMEOUT_MS = 5000;

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const isLoopback = (host) =>
  host.toLowerCase() === 'localhost' || LOOPBACK.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');

/** Whether signing in to this mail server would put a password on the network. */
export function needsTls(smtpUrl) {
  const { auth, host = '' } = parseConnectionUrl(smtpUrl);
  return Boolean(auth) && !isLoopback(host);
}

function mailCodes({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    ...(needsTls(smtpUrl) && { requireTLS: true }),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async (email, code) => {
    try {
      await transport.sendMail({
        from: mailFrom,
        to: { address: email },
        subject: 'Your Recipe Grocery sign-in code',
        text: [
          `Your sign-in code is ${code}`,
          `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
          "If you didn't ask for it, you can ignore this e-mail.",
        ].join('\n\n'),
      });
    } catch (cause) {
      const message = "We couldn't send the code. Check the address and try again.";
      throw Object.assign(new ApiError(503, 'code_not_sent', message), { cause });
    }
  };
}

/** `send(email, code)` by mail, else through the command's `showCode`, else nothing. */
export const createCodeSender = (config) => (config.smtpUrl ? mailCodes(config) : config.showCode);
