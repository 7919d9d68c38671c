import {memo, type ReactElement} from 'react';
import {computeEmergedCount} from '../../models/excavation';
import {
  parseExcavationCounts,
  parseValidDetails,
} from '../../models/form-validation';
import type {FormValues} from '../../models/form-values';
import {TagHistory} from '../observations/TagHistory';
import {AnimalAdvice} from './AnimalAdvice';
import {CountConflictNotice} from './ExcavationResults';

const MemoizedTagHistory = memo(TagHistory);

/** The notice that the form's values call for below a field, if any. */
export function FieldNotice({
  fieldName,
  values,
}: {
  fieldName: string;
  values: FormValues;
}): ReactElement | null {
  const {behaviour, injuries, tagId} = values.details;
  switch (fieldName) {
    case 'behaviour':
      return behaviour === 'stranded' || behaviour === 'dead' ? (
        <AnimalAdvice condition={behaviour} />
      ) : null;
    case 'injuries':
      return Array.isArray(injuries) &&
        injuries.length > 0 &&
        behaviour !== 'dead' ? (
        <AnimalAdvice condition="injured" />
      ) : null;
    case 'tagId': {
      const cclCm = parseValidDetails(values).ccl_cm;
      return (
        <MemoizedTagHistory
          observationId={values.id}
          observedAt={values.observedAt}
          tagId={typeof tagId === 'string' ? tagId : null}
          cclCm={typeof cclCm === 'number' ? cclCm : null}
        />
      );
    }
    case 'deadInNest': {
      const counts = parseExcavationCounts(values);
      return counts && computeEmergedCount(counts) < 0 ? (
        <CountConflictNotice />
      ) : null;
    }
    default:
      return null;
  }
}
