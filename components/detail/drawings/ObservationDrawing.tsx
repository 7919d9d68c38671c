import type {ReactElement} from 'react';
import type {ObservationSummary} from '../../../models/observation-summary';
import {CarapaceDrawing} from './CarapaceDrawing';
import {EmergenceDrawing} from './EmergenceDrawing';
import {ExcavationDrawing} from './ExcavationDrawing';
import {NestDrawing} from './NestDrawing';
import {PredatorDrawing} from './PredatorDrawing';
import {TrackDrawing} from './TrackDrawing';

export function ObservationDrawing({
  observation,
}: {
  observation: ObservationSummary;
}): ReactElement {
  switch (observation.type) {
    case 'live':
      return <CarapaceDrawing sighting={observation} />;
    case 'track':
      return <TrackDrawing track={observation} />;
    case 'nest':
      return <NestDrawing nest={observation} />;
    case 'excavation':
      return <ExcavationDrawing counts={observation.details} />;
    case 'emergence':
      return <EmergenceDrawing emergence={observation} />;
    case 'predator':
      return <PredatorDrawing visit={observation} />;
  }
}
