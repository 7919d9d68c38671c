/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {groupByKey} from '../group-by-key';
import type {LocatedSite} from '../locate-sites';
import {groupBySeason} from '../nesting-sites';
import {type SiteGroup, TotalsFigure} from './TotalsFigure';

/** Lists beaches by name, then the sites on no beach, so that the groups add up. */
function groupByBeach(sites: LocatedSite[]): SiteGroup[] {
  const sitesByBeach = groupByKey(sites, site => site.beachName);
  const otherSites = sitesByBeach.get(undefined) ?? [];
  return [
    ...[...sitesByBeach]
      .flatMap(([label, beachSites]) =>
        label ? {label, sites: beachSites} : [],
      )
      .sort((first, second) =>
        first.label.localeCompare(second.label, 'en', {numeric: true}),
      ),
    {
      label: 'Outside the named beaches',
      sites: otherSites.filter(site => site.isDecrypted),
    },
    {
      label: 'Position not decrypted',
      sites: otherSites.filter(site => !site.isDecrypted),
    },
  ].filter(group => group.sites.length > 0);
}

/** Shows season totals only: a month or a day would help to find a nest. */
export function BeachSection({sites}: {sites: LocatedSite[]}): VNode {
  return (
    <section>
      <h2>Beaches</h2>
      {sites.length === 0 && <p>No nesting was recorded.</p>}
      {groupBySeason(sites).map(([season, seasonSites]) => (
        <TotalsFigure
          title={`Season ${season}`}
          groupHeading="Beach"
          groups={groupByBeach(seasonSites)}
        />
      ))}
    </section>
  );
}
