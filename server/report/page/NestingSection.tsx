/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {CLUTCH_FIELD_NAMES} from '../../../models/excavation';
import type {ObservationType} from '../../../models/fields';
import type {ObservationSummary} from '../../../models/observation-summary';
import {selectNestExcavations} from '../../../models/statistics';
import {groupBySeason, type NestingSite} from '../nesting-sites';
import type {ReportPeriod} from '../report-period';
import {BarFigure} from './BarFigure';
import {MonthlyFigure} from './MonthlyFigure';
import {TotalsFigure} from './TotalsFigure';

const EGG_LABELS: Record<(typeof CLUTCH_FIELD_NAMES)[number], string> = {
  hatchedShells: 'Hatched',
  pippedLive: 'Pipped, live',
  pippedDead: 'Pipped, dead',
  unhatchedEmbryo: 'Unhatched, with embryo',
  unhatchedNoEmbryo: 'Unhatched, no embryo',
  depredatedEggs: 'Taken by predators',
};

interface NestingSectionProps {
  sites: NestingSite[];
  period: ReportPeriod;
}

export function NestingSection({sites, period}: NestingSectionProps): VNode {
  const observations = sites.flatMap(site => site.observations);
  const excavations = selectNestExcavations(observations);
  const selectType = (type: ObservationType): ObservationSummary[] =>
    observations.filter(observation => observation.type === type);
  const falseCrawls = observations.filter(
    ({type, details}) => type === 'track' && details.outcome === 'false_crawl',
  );
  return (
    <section>
      <h2>Nesting</h2>
      <MonthlyFigure
        title="Nesting records by month"
        seriesHeading="Record"
        period={period}
        series={[
          {key: 'nests', label: 'Nests', observations: selectType('nest')},
          {
            key: 'falseCrawls',
            label: 'False crawls',
            observations: falseCrawls,
          },
          {
            key: 'emergences',
            label: 'Emergences',
            observations: selectType('emergence'),
          },
          {key: 'excavations', label: 'Excavations', observations: excavations},
        ]}
      />
      {sites.length === 0 ? (
        <p>None recorded.</p>
      ) : (
        <TotalsFigure
          title="Totals by season and species"
          groupHeading="Season"
          groups={groupBySeason(sites).map(([label, seasonSites]) => ({
            label,
            sites: seasonSites,
          }))}
        />
      )}
      {excavations.length > 0 && (
        <BarFigure
          title="Eggs in excavated nests"
          bars={CLUTCH_FIELD_NAMES.map(name => ({
            label: EGG_LABELS[name],
            count: excavations.reduce(
              (sum, {details}) => sum + (details[name] ?? 0),
              0,
            ),
          }))}
        />
      )}
    </section>
  );
}
