/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {Figure} from './Figure';
import {formatNumber} from './labels';

export interface Bar {
  label: string;
  count: number;
}

/** A table of counts, each with a horizontal bar. */
export function BarFigure({title, bars}: {title: string; bars: Bar[]}): VNode {
  const maxCount = Math.max(0, ...bars.map(bar => bar.count));
  return (
    <Figure title={title}>
      {maxCount === 0 ? (
        <p>None recorded.</p>
      ) : (
        <table class="bars">
          <tbody>
            {bars.map(({label, count}) => (
              <tr>
                <th scope="row">{label}</th>
                <td>
                  <svg width="100%" height="12" aria-hidden="true">
                    <rect
                      width={`${Math.ceil((count * 100) / maxCount)}%`}
                      height="100%"
                    />
                  </svg>
                </td>
                <td>{formatNumber(count)}</td>
              </tr>
            ))}
          </tbody>
        </table>
      )}
    </Figure>
  );
}
