/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import type {MeanSuccess, Statistics} from '../../../models/statistics';
import {formatCount} from '../../operations/format-count';
import {formatNumber, formatPercentage} from './labels';

interface KeyFigure {
  label: string;
  value: string;
  note: string;
}

function buildSuccessFigure(
  label: string,
  {meanPct, nestCount}: MeanSuccess,
): KeyFigure {
  return {
    label,
    value: formatPercentage(meanPct),
    note:
      nestCount > 0
        ? `mean of ${formatCount(nestCount, 'nest')}`
        : 'no result yet',
  };
}

export function KeyFigures({statistics}: {statistics: Statistics}): VNode {
  const figures: KeyFigure[] = [
    {
      label: 'Turtle sightings',
      value: formatNumber(statistics.sightingCount),
      note: formatCount(statistics.taggedTurtleCount, 'tagged turtle'),
    },
    {
      label: 'Nests logged',
      value: formatNumber(statistics.nestCount),
      note: `${formatCount(statistics.excavatedNestCount, 'nest')} excavated`,
    },
    {
      label: 'False crawls',
      value: formatNumber(statistics.falseCrawlCount),
      note: `of ${formatCount(statistics.trackCount, 'track')}`,
    },
    buildSuccessFigure('Hatching success', statistics.hatchingSuccess),
    buildSuccessFigure('Emergence success', statistics.emergenceSuccess),
    {
      label: 'Hatchlings',
      value: formatNumber(statistics.hatchlingCount),
      note: 'seen reaching the sea',
    },
  ];
  return (
    <dl class="key-figures">
      {figures.map(({label, value, note}) => (
        <div>
          <dt>{label}</dt>
          <dd>
            <strong>{value}</strong> <small>{note}</small>
          </dd>
        </div>
      ))}
    </dl>
  );
}
