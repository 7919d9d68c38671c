/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {renderToString} from 'preact-render-to-string';
import type {ObservationSummary} from '../../../models/observation-summary';
import {computeStatistics} from '../../../models/statistics';
import {formatCount} from '../../operations/format-count';
import type {LocatedSite} from '../locate-sites';
import type {NestingSite} from '../nesting-sites';
import type {ReportPeriod} from '../report-period';
import {BeachSection} from './BeachSection';
import {KeyFigures} from './KeyFigures';
import {formatMonthRange} from './labels';
import {NestingSection} from './NestingSection';
import {SightingSection} from './SightingSection';
import {buildStylesheet} from './stylesheet';
import {ThreatSection} from './ThreatSection';

interface Report {
  title: string;
  /** Undefined when `observations` is empty. */
  period: ReportPeriod | undefined;
  observations: ObservationSummary[];
  sites: NestingSite[];
  locatedSites: LocatedSite[] | undefined;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

const METHOD_NOTES = [
  'The records were logged with Honulog. Counts are not corrected for survey effort, and one turtle can be sighted several times.',
  'A nest counts once, however many records are linked to it. Those records count in the season in which it was laid, or else found, and on its beach.',
  'A nest can be excavated without having been logged, so more nests can be excavated than logged. A nest with several excavations uses the latest one that counted eggs.',
  'Hatching success is the share of the clutch that hatched; the clutch includes eggs taken by predators. Emergence success also subtracts the hatchlings found in the nest, alive or dead.',
  'Each mean gives every nest the same weight. It leaves out nests with no eggs counted and, for emergence, nests with more hatchlings than hatched shells.',
  'A false crawl is a track left by a turtle that came ashore and did not nest.',
];

function ReportSections({
  period,
  observations,
  sites,
  locatedSites,
}: Report): VNode {
  if (!period) {
    return <p>The export has no observations. Check its dates and filters.</p>;
  }
  const statistics = computeStatistics(observations);
  return (
    <>
      <KeyFigures statistics={statistics} />
      <SightingSection observations={observations} period={period} />
      <NestingSection sites={sites} period={period} />
      {locatedSites && <BeachSection sites={locatedSites} />}
      <ThreatSection observations={observations} statistics={statistics} />
      <section>
        <h2>Methods</h2>
        <ul class="methods">
          {METHOD_NOTES.map(note => (
            <li>{note}</li>
          ))}
        </ul>
      </section>
    </>
  );
}

/** Renders one HTML document that has no script and loads no resource. */
export function renderReportPage(report: Report): string {
  const {title, period, observations} = report;
  const html = renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content={CONTENT_SECURITY_POLICY}
        />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{__html: buildStylesheet()}} />
      </head>
      <body>
        <header>
          <h1>{title}</h1>
          {period && (
            <p>
              {formatMonthRange(period.firstMonth, period.lastMonth)} ·{' '}
              {formatCount(observations.length, 'observation')}
            </p>
          )}
        </header>
        <main>
          <ReportSections {...report} />
        </main>
      </body>
    </html>,
  );
  return `<!doctype html>\n${html}\n`;
}
