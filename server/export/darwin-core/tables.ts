import {hash} from 'node:crypto';
import {getCalendarDate} from '../../../models/calendar-date';
import type {DetailValue, ObservationType} from '../../../models/fields';
import type {ObservationSummary} from '../../../models/observation-summary';
import {computeRegionCenter} from '../../../models/region';
import {listExportedFields} from '../columns';
import {getTaxon} from '../taxa';
import {EMBARGO_DAYS} from './embargo';

/** `nestId` is null unless that nest exists and is past its embargo. */
export type PublicObservation = ObservationSummary & {regionCode: string};

type TermValue = string | number | boolean | undefined;

/** A data file of the archive. Its first term is `occurrenceID`. */
export interface ArchiveTable<Term extends string = string> {
  fileName: string;
  rowType: string;
  terms: readonly Term[];
  buildRows(observation: PublicObservation): Record<Term, TermValue>[];
}

export const TERM_NAMESPACE = 'http://rs.tdwg.org/dwc/terms/';
export const DATA_GENERALIZATIONS =
  'Coordinates are the centre of a 1 degree grid cell, and may be on land. Times are reduced to the local date.';
export const INFORMATION_WITHHELD = `Exact positions, observers, notes, tags, nest markers and photos are withheld. Nesting records are withheld for ${EMBARGO_DAYS} days.`;

/** From the centre of a 1° cell to its corner, at the equator. */
const CELL_RADIUS_M = 79_000;

const TERMS_BY_TYPE: Record<
  ObservationType,
  {occurrenceRemarks: string; lifeStage?: string}
> = {
  live: {occurrenceRemarks: 'Turtle sighting'},
  track: {occurrenceRemarks: 'Track in the sand'},
  nest: {occurrenceRemarks: 'Nest', lifeStage: 'egg'},
  excavation: {occurrenceRemarks: 'Nest excavation'},
  emergence: {occurrenceRemarks: 'Hatchling emergence', lifeStage: 'hatchling'},
  predator: {occurrenceRemarks: 'Predator activity at a nesting site'},
};

/**
 * A stable one-way hash. The record's own id is its key in the API, and a UUID
 * that is not random can encode a time and a device.
 */
function computeOccurrenceId(observationId: string): string {
  return `urn:honulog:occurrence:${hash('sha256', observationId).slice(0, 32)}`;
}

function formatCellPolygon(regionCode: string): string {
  const {latitude, longitude} = computeRegionCenter(regionCode);
  const [south, north] = [latitude - 0.5, latitude + 0.5];
  const [west, east] = [longitude - 0.5, longitude + 0.5];
  return `POLYGON ((${west} ${south}, ${east} ${south}, ${east} ${north}, ${west} ${north}, ${west} ${south}))`;
}

const OCCURRENCE_TERMS = [
  'occurrenceID',
  'basisOfRecord',
  'occurrenceStatus',
  'eventDate',
  'scientificName',
  'scientificNameID',
  'taxonRank',
  'kingdom',
  'decimalLatitude',
  'decimalLongitude',
  'geodeticDatum',
  'coordinateUncertaintyInMeters',
  'footprintWKT',
  'individualCount',
  'vitality',
  'lifeStage',
  'occurrenceRemarks',
  'associatedOccurrences',
  'dataGeneralizations',
  'informationWithheld',
] as const;

export const OCCURRENCE_TABLE: ArchiveTable<(typeof OCCURRENCE_TERMS)[number]> =
  {
    fileName: 'occurrence.txt',
    rowType: `${TERM_NAMESPACE}Occurrence`,
    terms: OCCURRENCE_TERMS,
    buildRows({
      id,
      type,
      details,
      speciesCode,
      observedAt,
      regionCode,
      nestId,
    }) {
      const {scientificName, aphiaId} = getTaxon(speciesCode);
      const {latitude, longitude} = computeRegionCenter(regionCode);
      const isSighting = type === 'live';
      const vitality =
        isSighting && details.behaviour === 'dead' ? 'dead' : 'alive';
      return [
        {
          occurrenceID: computeOccurrenceId(id),
          basisOfRecord: 'HumanObservation',
          occurrenceStatus: 'present',
          eventDate: getCalendarDate(observedAt),
          scientificName,
          scientificNameID: `urn:lsid:marinespecies.org:taxname:${aphiaId}`,
          taxonRank: speciesCode === 'unknown' ? 'superfamily' : 'species',
          kingdom: 'Animalia',
          decimalLatitude: latitude,
          decimalLongitude: longitude,
          geodeticDatum: 'EPSG:4326',
          coordinateUncertaintyInMeters: CELL_RADIUS_M,
          footprintWKT: formatCellPolygon(regionCode),
          individualCount: isSighting ? 1 : undefined,
          vitality: isSighting ? vitality : undefined,
          lifeStage: TERMS_BY_TYPE[type].lifeStage,
          occurrenceRemarks: TERMS_BY_TYPE[type].occurrenceRemarks,
          associatedOccurrences: nestId
            ? `nest: ${computeOccurrenceId(nestId)}`
            : undefined,
          dataGeneralizations: DATA_GENERALIZATIONS,
          informationWithheld: INFORMATION_WITHHELD,
        },
      ];
    },
  };

const MEASUREMENT_TERMS = [
  'occurrenceID',
  'measurementType',
  'measurementValue',
  'measurementUnit',
] as const;

/** One row per value of each field. Free text is never published: it can name a place. */
export const MEASUREMENT_TABLE: ArchiveTable<
  (typeof MEASUREMENT_TERMS)[number]
> = {
  fileName: 'extendedmeasurementorfact.txt',
  rowType: 'http://rs.iobis.org/obis/terms/ExtendedMeasurementOrFact',
  terms: MEASUREMENT_TERMS,
  buildRows({id, type, details}) {
    const occurrenceID = computeOccurrenceId(id);
    const valuesByName: Readonly<Record<string, DetailValue>> = details;
    return listExportedFields(type)
      .filter(field => field.kind !== 'text')
      .flatMap(({name, unit}) =>
        [valuesByName[name] ?? []].flat().map(measurementValue => ({
          occurrenceID,
          measurementType: name,
          measurementValue,
          measurementUnit: unit,
        })),
      );
  },
};
