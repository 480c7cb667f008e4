import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** The address that rate limits count. An IPv6 client can pick any address of its /64 network, so that is the unit. */
export function getClientAddress({ip}) {
  if (!ipaddr.isValid(ip)) {
    return String(ip);
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':');
}
