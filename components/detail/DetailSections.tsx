import {memo, type ReactElement} from 'react';
import type {LocalObservation} from '../../models/local-observation';
import {Column} from '../../stylesheets/layout';
import {NestFollowUp} from '../nests/NestFollowUp';
import {NestLink} from '../nests/NestLink';
import {NestTimeline} from '../nests/NestTimeline';
import {TagHistory} from '../observations/TagHistory';
import {useObservationOpener} from '../observations/use-observation-opener';
import {ClutchChart} from './ClutchChart';
import {DetailFields} from './DetailFields';
import {DetailHeading} from './DetailHeading';
import {DetailLocation} from './DetailLocation';
import {ObservationDrawing} from './drawings/ObservationDrawing';
import {PhotoGrid} from './PhotoGrid';
import {SuccessFigures} from './SuccessFigures';
import {SyncNotice} from './SyncNotice';

export const DetailSections = memo(
  ({observation}: {observation: LocalObservation}): ReactElement => {
    const openObservation = useObservationOpener();
    const {id, type, details, photos} = observation;
    return (
      <>
        <DetailHeading observation={observation} />
        <SyncNotice observation={observation} />
        <Column $gap={8}>
          <ObservationDrawing observation={observation} />
          {type === 'excavation' && <SuccessFigures counts={details} />}
          {type === 'nest' && <NestFollowUp nestId={id} />}
        </Column>
        {type === 'excavation' && <ClutchChart counts={details} />}
        <DetailFields observation={observation} />
        {type === 'live' && (
          <TagHistory
            observationId={id}
            tagId={details.tagId}
            observedAt={observation.observedAt}
            cclCm={details.ccl_cm}
            onOpenSighting={openObservation}
          />
        )}
        {type === 'nest' ? (
          <NestTimeline nestId={id} />
        ) : (
          <NestLink observation={observation} />
        )}
        {photos.length > 0 && <PhotoGrid observationId={id} photos={photos} />}
        <DetailLocation
          coordinates={observation.location}
          accuracyM={observation.locAccuracyM}
        />
      </>
    );
  },
);
