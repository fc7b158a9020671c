import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns';
import type { LookupFunction } from 'node:net';

/** Says how to connect to an address, or refuses it. */
export type Reach = (url: URL) => { lookup?: LookupFunction } | false;

export const ANYWHERE: Reach = () => ({});

/** `unicast` is the public internet. A host name has no range. */
function rangeOf(host: string): string | undefined {
  const ip = host.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(ip) ? ipaddr.process(ip).range() : undefined;
}

const isLoopback = ({ hostname }: URL) =>
  hostname === 'localhost' || rangeOf(hostname) === 'loopback';

/** Checks the very addresses that are connected to, so a name cannot change its answer in between. */
const lookUpPublic: LookupFunction = (hostname, options, callback) =>
  lookup(hostname, options, (error, found, family) => {
    if (error) return callback(error, found, family);
    const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
    const isPublic = addresses.every(address => rangeOf(address) === 'unicast');
    callback(isPublic ? null : new Error(`${hostname} is not public`), found, family);
  });

/**
 * What a server may ask, starting from an address that it was given. A stranger's redirect or reply
 * never leads into its own network. A start on loopback is a stand-in, and may lead to itself.
 */
export const reachFrom =
  (start: URL, scope: 'public' | 'loopback'): Reach =>
  url => {
    if (url.origin === start.origin && isLoopback(start)) return {};
    const isPublic = (rangeOf(url.hostname) ?? 'unicast') === 'unicast';
    return scope === 'public' && isPublic && { lookup: lookUpPublic };
  };
