import type { Service } from './describeServices';
import { ServiceFailure } from './ServiceFailure';

/**
 * Resolves a redirect or a link to the next page. It must stay at the service's own address, so
 * that a reply can neither lead out of offline mode nor send the permit key elsewhere.
 */
export function followLink(service: Service, from: string, link: string): string {
  const target = URL.parse(link, from);
  if (target?.origin === new URL(service.url).origin) return target.href;
  throw new ServiceFailure(
    `points to another address (${target?.origin ?? 'not a URL'}). If it has moved, set ${service.setting}`,
  );
}
