import type {ReactElement} from 'react';
import type {TrackMeasurement} from '../../models/identification';
import type {IdentificationProps} from './identification-props';
import {TrackIdentification} from './TrackIdentification';
import {TurtleIdentification} from './TurtleIdentification';

export type IdentificationSubject = 'turtle' | 'track';

interface IdentificationModalProps extends IdentificationProps {
  subject: IdentificationSubject;
  initialTrack?: TrackMeasurement;
}

/** "Help me identify". It is open while mounted. */
export function IdentificationModal({
  subject,
  initialTrack = {widthCm: null, pattern: null},
  ...props
}: IdentificationModalProps): ReactElement {
  return subject === 'turtle' ? (
    <TurtleIdentification {...props} />
  ) : (
    <TrackIdentification initialTrack={initialTrack} {...props} />
  );
}
