import isEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {useDependencies} from '../app-context';
import {useOrderedSpeciesCodes} from '../species/use-ordered-species-codes';

/** The time from aiming at a tile to touching it. */
const REACTION_TIME_MS = 700;

interface StableSpeciesOrder {
  speciesCodes: KnownSpeciesCode[];
  /** True while a touch may still be aimed at the previous order. */
  isSettling: boolean;
  /** Call when a touch starts on a tile. */
  freezeOrder(): void;
}

/** Follows the order of `regionCode` until a species is touched or `isSelected`. */
export function useStableSpeciesOrder(
  regionCode: string | null,
  isSelected: boolean,
): StableSpeciesOrder {
  const {clock} = useDependencies();
  const regionalCodes = useOrderedSpeciesCodes(regionCode);
  const [mountedAtMs] = useState(() => clock.getTimeMs());
  const [isFrozen, setIsFrozen] = useState(false);
  const [order, setOrder] = useState({
    speciesCodes: regionalCodes,
    isSettling: false,
  });
  if (!isFrozen && !isSelected && !isEqual(order.speciesCodes, regionalCodes)) {
    setOrder({
      speciesCodes: regionalCodes,
      isSettling: clock.getTimeMs() - mountedAtMs > REACTION_TIME_MS,
    });
  }
  useEffect(() => {
    if (order.isSettling) {
      return clock.startTimer(
        () => setOrder({...order, isSettling: false}),
        REACTION_TIME_MS,
      );
    }
  }, [clock, order]);
  return {...order, freezeOrder: () => setIsFrozen(true)};
}
