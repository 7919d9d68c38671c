import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {MapCamera} from '../../models/map-camera';
import {computeScaleBar} from '../../models/map-scale';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {CaptionText} from '../../stylesheets/typography';
import {useDistanceFormatter} from './use-distance-formatter';

const Label = styled.View`
  position: absolute;
  background-color: ${({theme}) => theme.colors.background}D9;
  pointer-events: none;
`;

// The platforms' base maps keep their logo and legal link in the bottom corners.
const ScaleLabel = styled(Label)`
  top: 8px;
  left: 8px;
  padding: 1px 6px 5px;
  border-radius: ${BORDER_RADIUS}px;
`;

const CreditLabel = styled(Label)`
  right: 0px;
  bottom: 0px;
  padding: 0px 6px;
  border-top-left-radius: ${BORDER_RADIUS}px;
`;

const LegendText = styled(CaptionText).attrs({
  selectable: false,
  maxFontSizeMultiplier: 1.4,
})`
  font-size: 11px;
  line-height: 16px;
`;

const Bar = styled.View`
  height: 4px;
  border-width: 1px;
  border-top-width: 0px;
  border-color: ${({theme}) => theme.colors.text};
`;

interface MapLegendProps {
  camera: MapCamera;
  /** Null when the base map shows its own. */
  credit: string | null;
}

/** The scale bar and the data's credit. */
export function MapLegend({camera, credit}: MapLegendProps): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  const {distanceM, width} = computeScaleBar(camera);
  const distance = formatDistance(distanceM);
  return (
    <>
      <ScaleLabel accessible role="img" aria-label={t('map.scale', {distance})}>
        <LegendText $color="text">{distance}</LegendText>
        <Bar style={{width}} />
      </ScaleLabel>
      {credit !== null && (
        <CreditLabel>
          <LegendText $color="text">{credit}</LegendText>
        </CreditLabel>
      )}
    </>
  );
}
