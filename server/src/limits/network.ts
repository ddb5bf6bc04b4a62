import ipaddr from "ipaddr.js";

/** Who a visitor counts as. One IPv6 line holds a whole /64 of addresses. */
export function networkOf(address = ""): string {
  if (!address.includes(":") || !ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(":") : parsed.toString();
}
