/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {SPECIES_CODES} from '../../../models/species-codes';
import {computeStatistics} from '../../../models/statistics';
import type {NestingSite} from '../nesting-sites';
import {Figure} from './Figure';
import {formatNumber, formatPercentage, SPECIES_NAMES} from './labels';

export interface SiteGroup {
  label: string;
  sites: NestingSite[];
}

const HEADINGS = [
  'Nests logged',
  'False crawls',
  'Nests excavated',
  'Hatching success (nests)',
  'Emergence success (nests)',
];

function TotalsCells({sites}: Pick<SiteGroup, 'sites'>): VNode {
  const {
    nestCount,
    falseCrawlCount,
    excavatedNestCount,
    hatchingSuccess,
    emergenceSuccess,
  } = computeStatistics(sites.flatMap(site => site.observations));
  return (
    <>
      {[nestCount, falseCrawlCount, excavatedNestCount].map(count => (
        <td>{formatNumber(count)}</td>
      ))}
      {[hatchingSuccess, emergenceSuccess].map(success => (
        <td>
          {formatPercentage(success.meanPct)}{' '}
          <small>({formatNumber(success.nestCount)})</small>
        </td>
      ))}
    </>
  );
}

function GroupRows({label, sites}: SiteGroup): VNode {
  const speciesGroups = SPECIES_CODES.map(code => ({
    label: SPECIES_NAMES[code],
    sites: sites.filter(site => site.speciesCode === code),
  })).filter(group => group.sites.length > 0);
  const hasOneSpecies = speciesGroups.length === 1;
  return (
    <tbody class="group">
      <tr>
        <th scope="row">
          {label} {hasOneSpecies && <small>{speciesGroups[0]?.label}</small>}
        </th>
        <TotalsCells sites={sites} />
      </tr>
      {!hasOneSpecies &&
        speciesGroups.map(group => (
          <tr>
            <th scope="row">{group.label}</th>
            <TotalsCells sites={group.sites} />
          </tr>
        ))}
    </tbody>
  );
}

interface TotalsFigureProps {
  title: string;
  groupHeading: string;
  groups: SiteGroup[];
}

/** Nesting totals for each group, followed by those of its species. */
export function TotalsFigure({
  title,
  groupHeading,
  groups,
}: TotalsFigureProps): VNode {
  return (
    <Figure title={title}>
      <table class="totals">
        <thead>
          <tr>
            {[groupHeading, ...HEADINGS].map(heading => (
              <th scope="col">{heading}</th>
            ))}
          </tr>
        </thead>
        {groups.map(group => (
          <GroupRows {...group} />
        ))}
      </table>
    </Figure>
  );
}
