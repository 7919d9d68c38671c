import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import type {SummaryOfType} from '../../../models/observation-summary';
import {useObservationText} from '../../observations/use-observation-text';
import {SpeciesIllustration} from '../../species/SpeciesIllustration';
import {CARAPACE_EXTENT_BY_SPECIES} from './carapace-extents';
import {DrawingCanvas, useCanvasScale} from './DrawingCanvas';
import {DimensionLine, GuideLine} from './shapes';

const MARGIN = 9;
const TURTLE_SIZE = 182;
const MIDLINE_X = MARGIN + TURTLE_SIZE / 2;

const Inset = styled.View<{$size: number}>`
  padding: ${({$size}) => $size}px;
`;

export function CarapaceDrawing({
  sighting,
}: {
  sighting: SummaryOfType<'live'>;
}): ReactElement {
  const {describeDetail} = useObservationText();
  const scale = useCanvasScale();
  const {min, max} = CARAPACE_EXTENT_BY_SPECIES[sighting.speciesCode];
  const frontY = MARGIN + min * TURTLE_SIZE;
  const rearY = MARGIN + max * TURTLE_SIZE;
  const isMeasured = sighting.details.ccl_cm !== null;
  const column = {x: 212, width: 104};
  return (
    <DrawingCanvas
      background="surface"
      underlay={
        <Inset $size={MARGIN * scale}>
          <SpeciesIllustration
            speciesCode={sighting.speciesCode}
            size={TURTLE_SIZE * scale}
          />
        </Inset>
      }
      annotations={[
        isMeasured
          ? {
              ...column,
              y: 58,
              isKeyFigure: true,
              ...describeDetail(sighting, 'ccl_cm'),
            }
          : {...column, y: 74, ...describeDetail(sighting, 'behaviour')},
        {
          ...column,
          y: isMeasured ? 132 : 124,
          ...describeDetail(sighting, 'sizeClass'),
        },
      ]}>
      {isMeasured && (
        <>
          <GuideLine
            pathData={`M${MIDLINE_X} ${frontY}H208M${MIDLINE_X} ${rearY}H208`}
          />
          <DimensionLine
            placement={[202, frontY, 90]}
            length={rearY - frontY}
          />
        </>
      )}
    </DrawingCanvas>
  );
}
