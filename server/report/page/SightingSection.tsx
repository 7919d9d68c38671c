/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import type {ObservationSummary} from '../../../models/observation-summary';
import {SPECIES_CODES} from '../../../models/species-codes';
import type {ReportPeriod} from '../report-period';
import {SPECIES_NAMES} from './labels';
import {MonthlyFigure} from './MonthlyFigure';

interface SightingSectionProps {
  observations: ObservationSummary[];
  period: ReportPeriod;
}

export function SightingSection({
  observations,
  period,
}: SightingSectionProps): VNode {
  const sightings = observations.filter(({type}) => type === 'live');
  return (
    <section>
      <h2>Sightings</h2>
      {sightings.length === 0 && <p>None recorded.</p>}
      <MonthlyFigure
        title="Sightings by species and month"
        seriesHeading="Species"
        period={period}
        series={SPECIES_CODES.map(code => ({
          key: code,
          label: SPECIES_NAMES[code],
          observations: sightings.filter(
            ({speciesCode}) => speciesCode === code,
          ),
        }))}
      />
    </section>
  );
}
