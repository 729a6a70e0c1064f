import type { Service } from './describeServices';
import { followLink } from './followLink';
import { ServiceFailure } from './ServiceFailure';

export interface Page {
  url: string;
  /** From 1. */
  number: number;
}

/** Both paged lists have under ten pages, so more than this means that the links go round. */
const MAX_PAGES = 100;

/** The address of the next page, or null after the last. */
export function nextPage(
  service: Service,
  page: Page,
  link: string | null | undefined,
): string | null {
  if (!link) return null;
  if (page.number >= MAX_PAGES) throw new ServiceFailure(`has over ${MAX_PAGES} pages`);
  return followLink(service, page.url, link);
}
