import type { ServiceUrls } from '@sunny/settings';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Progress } from '../Progress';
import { creditsFor } from './creditsFor';
import { withWorkFolder } from './folder/withWorkFolder';
import { ServiceClient, type Wait } from './http/ServiceClient';
import { describeServices } from './http/describeServices';
import { fetchBuildings } from './layers/fetchBuildings';
import { fetchMunicipalities } from './layers/fetchMunicipalities';
import { fetchPermits } from './layers/fetchPermits';
import { fetchSurroundings } from './layers/fetchSurroundings';
import { fetchVenues } from './layers/fetchVenues';
import type { Area, DownloadReport, Job } from './types';

interface DownloadOptions {
  area: Area;
  out: string;
  services: ServiceUrls;
  progress: Progress;
  /** Asks again for everything, also what is cached. */
  refresh?: boolean;
  /** Sits out the pauses between requests. */
  wait?: Wait;
}

const AMSTERDAM_CODE = '0363';

/** Fills a sources folder from the live services. Its layers change only once all has arrived. */
export async function download(options: DownloadOptions): Promise<DownloadReport> {
  const { area, out, progress, refresh = false, wait = sleep } = options;
  const services = describeServices(options.services);
  // Offline, this fails before anything is written.
  for (const needed of [services.municipalities, services.overpass, services.buildings]) needed();

  const wish = { area: area === 'country' ? '' : area.municipality, refresh };
  return withWorkFolder(out, wish, async ({ cache, allowance, staged, date }) => {
    const client = new ServiceClient(allowance, progress, wait);
    const job: Job = { services, client, cache, staged, progress };

    const region = await fetchMunicipalities(job, area);
    const hasPermits = region.municipalities.some(({ code }) => code === AMSTERDAM_CODE);
    const permitSites = hasPermits ? await fetchPermits(job) : [];
    const venues = await fetchVenues(job, region);
    const sites = [...venues.sites, ...permitSites];
    await fetchBuildings(job, sites);
    await fetchSurroundings(job, sites);

    await staged.publish(creditsFor({ date, osmDate: venues.date, hasPermits }));
    return { area: region.name, out, counts: staged.counts, traffic: client.traffic };
  });
}
