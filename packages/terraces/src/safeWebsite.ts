import { MAX_LINK_LENGTH } from './limits';

/** A host without a user name, which could pass for another site, then only visible characters. */
const WEB_ADDRESS = /^https?:\/\/[^\s/\\?#@]+([/?#]\S*)?$/i;
const CONTROL_CHARACTER = /[^ -~\u00a0-\uffff]/;

/** The address if it is safe to open, which only http and https are. */
export function safeWebsite(text: string | undefined): string | undefined {
  if (text === undefined || text.length > MAX_LINK_LENGTH) return undefined;
  const address = text.trim();
  if (!WEB_ADDRESS.test(address) || CONTROL_CHARACTER.test(address)) return undefined;
  // Android finds no browser for a scheme in capitals.
  return address.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}
