import { isAxiosError, isCancel } from 'axios';
import { isOnline } from './connectivity';

const failure = (code, message, status = null, details = {}) => ({
  code,
  message,
  status,
  details,
});

export const BASKET_OFFLINE = failure('offline', "You're offline — basket needs a connection");
export const OFFLINE = failure('offline', "You're offline. Reconnect and try again.");
/** The user signed out while the call was under way. It is never shown. */
export const SIGNED_OUT = failure('signed_out', 'You are signed out.');

const TIMEOUT = failure('timeout', 'That took too long. Please retry.');
const NETWORK = failure('network', "Can't reach the server. Check your connection and retry.");

/** Something in between, such as a proxy or a Wi-Fi sign-in page, answered in the server's place. */
export const notFromServer = (status) =>
  failure('server_error', 'Something went wrong. Please retry.', status);

// Android reports a call that ran out of time as a network error.
const timedOut = ({ code, config }) =>
  code === 'ETIMEDOUT' || (config?.timeout > 0 && Date.now() - config.sentAt >= config.timeout);

/** Turns what axios rejects with into `{code, message, status, details}`. */
export function toFailure(error) {
  if (isCancel(error)) return SIGNED_OUT;
  if (!isAxiosError(error)) return error;
  if (error.response) {
    const { status, data } = error.response;
    if (!data?.code) return notFromServer(status);
    const { code, message, ...details } = data;
    return failure(code, message, status, details);
  }
  if (!isOnline()) return error.config?.shopping ? BASKET_OFFLINE : OFFLINE;
  return timedOut(error) ? TIMEOUT : NETWORK;
}

/** Whether the same call could succeed later, as opposed to having been refused. */
export const isTemporary = ({ status }) => !status || status === 429 || status >= 500;
