/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import type {ObservationSummary} from '../../../models/observation-summary';
import {groupByKey} from '../group-by-key';
import type {ReportPeriod} from '../report-period';
import {Figure} from './Figure';
import {formatMonthName, formatNumber} from './labels';

interface Series {
  /** Selects the colour in `report.css`. */
  key: string;
  label: string;
  observations: ObservationSummary[];
}

interface MonthlyCounts {
  months: string[];
  series: (Series & {counts: number[]})[];
  /** The sum of all series, for each month. */
  totals: number[];
}

const COLUMN_WIDTH = 68;
const BAR_WIDTH = 44;
const MAX_BAR_HEIGHT = 190;
const LABEL_HEIGHT = 28;
const LABEL_GAP = 8;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function StackedColumnChart({
  series,
  totals,
  title,
}: MonthlyCounts & {title: string}): VNode {
  const width = totals.length * COLUMN_WIDTH;
  const computeY = (count: number): number =>
    BASELINE_Y - Math.ceil((count * MAX_BAR_HEIGHT) / Math.max(...totals));

  function renderColumn(total: number, monthIndex: number): VNode {
    const counts = series.map(item => item.counts[monthIndex] ?? 0);
    return (
      <g transform={`translate(${(monthIndex + 0.5) * COLUMN_WIDTH})`}>
        {series.map(({key}, index) => {
          const top = computeY(sumValues(counts.slice(0, index + 1)));
          const height = computeY(sumValues(counts.slice(0, index))) - top;
          return (
            height > 0 && (
              <rect
                data-series={key}
                x={-BAR_WIDTH / 2}
                y={top}
                width={BAR_WIDTH}
                height={height}
              />
            )
          );
        })}
        {total > 0 && (
          <text y={computeY(total) - LABEL_GAP} font-weight="600">
            {formatNumber(total)}
          </text>
        )}
      </g>
    );
  }

  return (
    <svg
      class="chart"
      role="img"
      aria-label={title}
      viewBox={`0 0 ${width} ${BASELINE_Y + 1}`}>
      {totals.map(renderColumn)}
      <line x2={width} y1={BASELINE_Y} y2={BASELINE_Y} />
    </svg>
  );
}

function CountCells({label, counts}: {label: string; counts: number[]}): VNode {
  return (
    <>
      <th scope="row">{label}</th>
      {counts.map(count => (
        <td class={count === 0 ? 'muted' : undefined}>{formatNumber(count)}</td>
      ))}
      <td class="total">{formatNumber(sumValues(counts))}</td>
    </>
  );
}

function MonthlyTable({
  months,
  series,
  totals,
  seriesHeading,
}: MonthlyCounts & {seriesHeading: string}): VNode {
  const headings = [seriesHeading, ...months.map(formatMonthName), 'Total'];
  return (
    <table>
      <thead>
        <tr>
          {headings.map(heading => (
            <th scope="col">{heading}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {series.map(({label, counts}) => (
          <tr>
            <CountCells label={label} counts={counts} />
          </tr>
        ))}
        {series.length > 1 && (
          <tr class="total">
            <CountCells label="Total" counts={totals} />
          </tr>
        )}
      </tbody>
    </table>
  );
}

interface MonthlyFigureProps {
  title: string;
  seriesHeading: string;
  period: ReportPeriod;
  series: Series[];
}

/** A stacked column chart and its table. Renders nothing if every series is empty. */
export function MonthlyFigure({
  title,
  seriesHeading,
  period,
  series: allSeries,
}: MonthlyFigureProps): VNode | null {
  const months = period.axisMonths;
  const series = allSeries
    .filter(item => item.observations.length > 0)
    .map(item => {
      const groups = groupByKey(item.observations, ({observedAt}) =>
        observedAt.slice(5, 7),
      );
      return {
        ...item,
        counts: months.map(month => groups.get(month)?.length ?? 0),
      };
    });
  if (series.length === 0) {
    return null;
  }
  const totals = months.map((_, index) =>
    sumValues(series.map(({counts}) => counts[index] ?? 0)),
  );
  const monthlyCounts = {months, series, totals};
  return (
    <Figure
      title={period.exceedsOneYear ? `${title}, all years together` : title}>
      <ul class="legend">
        {series.map(({key, label}) => (
          <li data-series={key}>{label}</li>
        ))}
      </ul>
      <div class="monthly">
        <StackedColumnChart {...monthlyCounts} title={title} />
        <MonthlyTable {...monthlyCounts} seriesHeading={seriesHeading} />
      </div>
    </Figure>
  );
}
