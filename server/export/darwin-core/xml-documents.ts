import {randomUUID} from 'node:crypto';
import {XMLBuilder} from 'fast-xml-parser';
import {getCalendarDate} from '../../../models/calendar-date';
import {type DatasetMetadata, LICENSES} from './dataset-metadata';
import {
  type ArchiveTable,
  DATA_GENERALIZATIONS,
  INFORMATION_WITHHELD,
  MEASUREMENT_TABLE,
  OCCURRENCE_TABLE,
  TERM_NAMESPACE,
} from './tables';

export const EML_FILE_NAME = 'eml.xml';

const EML_NAMESPACE = 'https://eml.ecoinformatics.org/eml-2.2.0';

/** A key that starts with `$` is an attribute. */
function buildXml(rootElement: object): string {
  return new XMLBuilder({
    format: true,
    ignoreAttributes: false,
    attributeNamePrefix: '$',
    suppressEmptyNode: true,
  }).build({'?xml': {$version: '1.0', $encoding: 'UTF-8'}, ...rootElement});
}

function buildTableElement(
  {fileName, rowType, terms}: ArchiveTable,
  idElementName: 'id' | 'coreid',
): object {
  return {
    $rowType: rowType,
    $encoding: 'UTF-8',
    $fieldsTerminatedBy: '\\t',
    $linesTerminatedBy: '\\n',
    $fieldsEnclosedBy: '',
    $ignoreHeaderLines: 1,
    files: {location: fileName},
    [idElementName]: {$index: 0},
    field: terms.map((term, index) => ({
      $index: index,
      $term: TERM_NAMESPACE + term,
    })),
  };
}

/** Builds `meta.xml`, as the Darwin Core text guide defines it. */
export function buildArchiveDescriptor(): string {
  return buildXml({
    archive: {
      $xmlns: 'http://rs.tdwg.org/dwc/text/',
      $metadata: EML_FILE_NAME,
      core: buildTableElement(OCCURRENCE_TABLE, 'id'),
      extension: buildTableElement(MEASUREMENT_TABLE, 'coreid'),
    },
  });
}

/**
 * Builds `eml.xml` in the GBIF Metadata Profile 1.3. Nothing in it derives from
 * the records, so it cannot reveal a withheld one.
 */
export function buildEmlDocument(
  {title, abstract, organization, contactEmail, license}: DatasetMetadata,
  nowMs: number,
): string {
  const timestamp = new Date(nowMs).toISOString();
  const {name: licenseName, url} = LICENSES[license];
  const agent = {
    organizationName: organization,
    electronicMailAddress: contactEmail,
  };
  return buildXml({
    'eml:eml': {
      '$xmlns:eml': EML_NAMESPACE,
      '$xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
      '$xsi:schemaLocation': `${EML_NAMESPACE} https://rs.gbif.org/schema/eml-gbif-profile/1.3/eml.xsd`,
      '$xml:lang': 'eng',
      $packageId: randomUUID(),
      $system: 'http://gbif.org',
      $scope: 'system',
      dataset: {
        title,
        creator: agent,
        metadataProvider: agent,
        pubDate: getCalendarDate(timestamp),
        language: 'eng',
        abstract: {para: abstract},
        additionalInfo: {
          para: `${DATA_GENERALIZATIONS} ${INFORMATION_WITHHELD}`,
        },
        intellectualRights: {
          para: {ulink: {$url: url, citetitle: licenseName}},
        },
        licensed: {licenseName, url, identifier: license},
        contact: agent,
      },
      additionalMetadata: {
        metadata: {
          gbif: {
            dateStamp: timestamp,
            hierarchyLevel: 'dataset',
            citation: `${organization} (${timestamp.slice(0, 4)}). ${title}. Occurrence dataset.`,
          },
        },
      },
    },
  });
}
