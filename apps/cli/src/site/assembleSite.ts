import type { AppSettings } from '@sunny/settings';
import escapeHtml from 'escape-html';
import { hash } from 'node:crypto';
import { UserError } from '../UserError';
import { contentSecurityPolicy } from './contentSecurityPolicy';
import { isImmutable, PAGE, SERVICE_WORKER, type Site } from './Site';

/** Gives the exported app its settings and its dataset, and lists the result for offline use. */
export function assembleSite(app: Site, dataset: Buffer, settings: AppSettings): Site {
  const site = new Map(app);
  const fill = (name: string, marker: string, content: string) => {
    const template = String(app.get(name));
    if (!template.includes(marker)) {
      throw new UserError(`The web app's ${name} is not as exported: it lacks "${marker}".`);
    }
    site.set(name, Buffer.from(template.replace(marker, () => content)));
  };

  const datasetName = `dataset-${hash('sha256', dataset).slice(0, 16)}.json`;
  site.set(datasetName, dataset);
  fill(PAGE, '<!-- policy, settings and dataset -->', pageHead(settings, datasetName));
  fill(SERVICE_WORKER, 'self.__WB_MANIFEST', JSON.stringify(precacheEntries(site)));
  return site;
}

function pageHead(settings: AppSettings, datasetName: string): string {
  const policy = escapeHtml(contentSecurityPolicy(settings));
  const json = JSON.stringify(settings).replaceAll('<', '\\u003c');
  return [
    `<meta http-equiv="Content-Security-Policy" content="${policy}" />`,
    `<script id="settings" type="application/json">${json}</script>`,
    `<link id="dataset" rel="preload" as="fetch" crossorigin href="${datasetName}" />`,
  ].join('\n    ');
}

/** With `integrity`, a host that is halfway through an update cannot get a mixture stored. */
function precacheEntries(site: Site) {
  return [...site]
    .filter(([name]) => name !== SERVICE_WORKER)
    .map(([url, content]) => {
      const integrity = `sha256-${hash('sha256', content, 'base64')}`;
      return { url, integrity, revision: isImmutable(url) ? null : integrity };
    });
}
