import type {ObservationType, TypedDetails} from './fields';
import type {SpeciesCode} from './species-codes';

/**
 * The fields that the nest, tag and statistics rules read. Device records and
 * server records both have them.
 */
export type ObservationSummary = TypedDetails & {
  id: string;
  nestId: string | null;
  speciesCode: SpeciesCode;
  observedAt: string;
};

export type SummaryOfType<Type extends ObservationType> = Extract<
  ObservationSummary,
  {type: Type}
>;

/** Sorts the earliest `observedAt` first, whatever the UTC offsets. */
export function compareObservedAt(
  first: ObservationSummary,
  second: ObservationSummary,
): number {
  return Date.parse(first.observedAt) - Date.parse(second.observedAt);
}
