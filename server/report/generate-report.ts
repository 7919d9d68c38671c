import {loadPrivateKeys} from '../decryption/private-keys';
import {writeOutputFile} from '../operations/atomic-output';
import {readBeaches} from './beaches';
import {locateSites} from './locate-sites';
import {buildNestingSites} from './nesting-sites';
import {renderReportPage} from './page/ReportPage';
import {readExport} from './read-export';
import {computeReportPeriod} from './report-period';

interface ReportOptions {
  inputPath: string;
  outputPath: string;
  title: string;
  seasonStartMonth?: number;
  beachesPath?: string;
  privateKeyPaths?: string[];
}

export async function generateReport({
  inputPath,
  outputPath,
  title,
  seasonStartMonth,
  beachesPath,
  privateKeyPaths = [],
}: ReportOptions): Promise<{observationCount: number; warnings: string[]}> {
  const beaches = beachesPath ? readBeaches(beachesPath) : undefined;
  const privateKeys = await loadPrivateKeys(privateKeyPaths);
  const observations = await readExport(inputPath, {
    requiresCiphertext: Boolean(beaches),
  });
  const sites = buildNestingSites(observations, seasonStartMonth);
  const beachResult =
    beaches && (await locateSites(sites, beaches, privateKeys));
  const html = renderReportPage({
    title,
    period: computeReportPeriod(observations, seasonStartMonth),
    observations,
    sites,
    locatedSites: beachResult?.locatedSites,
  });
  const inputPaths = [inputPath, beachesPath ?? [], privateKeyPaths].flat();
  await writeOutputFile({outputPath, isPrivate: false, inputPaths}, [html]);
  return {
    observationCount: observations.length,
    warnings: beachResult?.warnings ?? [],
  };
}
