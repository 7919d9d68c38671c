/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {countByKey} from '../../../models/observation-groups';
import type {ObservationSummary} from '../../../models/observation-summary';
import type {Statistics} from '../../../models/statistics';
import {formatCount} from '../../operations/format-count';
import {type Bar, BarFigure} from './BarFigure';
import {formatNumber, formatOption} from './labels';

interface ThreatSectionProps {
  observations: ObservationSummary[];
  statistics: Statistics;
}

export function ThreatSection({
  observations,
  statistics,
}: ThreatSectionProps): VNode {
  const {injuredSightingCount, sightingCount} = statistics;
  const countOptions = (
    getOptions: (observation: ObservationSummary) => string | string[],
  ): Bar[] =>
    countByKey(observations.flatMap(getOptions), formatOption).map(
      ({key, count}) => ({label: key, count}),
    );
  return (
    <section>
      <h2>Injuries and threats</h2>
      {injuredSightingCount > 0 && (
        <p>
          {formatNumber(injuredSightingCount)} of{' '}
          {formatCount(sightingCount, 'sighting')} recorded at least one injury.
        </p>
      )}
      <div class="columns">
        <BarFigure
          title="Injuries"
          bars={countOptions(({type, details}) =>
            type === 'live' ? details.injuries : [],
          )}
        />
        <BarFigure
          title="Predators"
          bars={countOptions(({type, details}) =>
            type === 'predator' ? details.predator : [],
          )}
        />
        <BarFigure
          title="Stranded and dead turtles"
          bars={countOptions(({type, details}) =>
            type === 'live' && ['stranded', 'dead'].includes(details.behaviour)
              ? details.behaviour
              : [],
          )}
        />
        <BarFigure
          title="Damaged nests"
          bars={countOptions(({type, details}) =>
            type === 'nest' && details.status !== 'intact'
              ? details.status
              : [],
          )}
        />
      </div>
    </section>
  );
}
