import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {orderSpeciesCodes} from '../../models/species-regions';
import {useSpeciesRegion} from './use-species-region';

/** Orders the species by abundance at `regionCode`, else in the home region, else by name. */
export function useOrderedSpeciesCodes(
  regionCode: string | null,
): KnownSpeciesCode[] {
  const {t, i18n} = useTranslation();
  const region = useSpeciesRegion(regionCode);
  return useMemo(
    () =>
      orderSpeciesCodes(region, i18n.language, code =>
        t(`species.names.${code}`),
      ),
    [i18n.language, region, t],
  );
}
