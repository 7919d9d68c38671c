import type {KeyObject} from 'node:crypto';
import {decryptRows, type EncryptedRow} from '../decryption/decrypt-rows';
import {Progress} from '../operations/progress';
import {type Beach, findBeachName} from './beaches';
import type {NestingSite} from './nesting-sites';

export interface LocatedSite extends NestingSite {
  isDecrypted: boolean;
  /** Undefined outside every beach, and when `isDecrypted` is false. */
  beachName: string | undefined;
}

const DECRYPTION_BATCH_SIZE = 50;

async function* batchSites(
  sites: NestingSite[],
): AsyncGenerator<(EncryptedRow & {site: NestingSite})[]> {
  for (let index = 0; index < sites.length; index += DECRYPTION_BATCH_SIZE) {
    yield sites
      .slice(index, index + DECRYPTION_BATCH_SIZE)
      .map(site => ({...site.observations[0], site}));
  }
}

/** Finds each site's beach from its first record. No position leaves this function. */
export async function locateSites(
  sites: NestingSite[],
  beaches: Beach[],
  privateKeys: KeyObject[],
): Promise<{locatedSites: LocatedSite[]; warnings: string[]}> {
  const locatedSites: LocatedSite[] = [];
  const warnings: string[] = [];
  const progress = new Progress('Decrypting locations', sites.length);
  try {
    for await (const batch of decryptRows(batchSites(sites), privateKeys)) {
      for (const {row, position, warning} of batch) {
        locatedSites.push({
          ...row.site,
          isDecrypted: Boolean(position),
          beachName: position && findBeachName(beaches, position),
        });
        if (warning) {
          warnings.push(warning);
        }
      }
      progress.advance(batch.length);
    }
  } finally {
    progress.stop();
  }
  return {locatedSites, warnings};
}
