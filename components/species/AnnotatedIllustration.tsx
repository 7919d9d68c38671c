import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {Column, Panel, Row} from '../../stylesheets/layout';
import {PAGE_PADDING} from '../../stylesheets/metrics';
import {
  BodyText,
  CaptionText,
  SectionTitle,
} from '../../stylesheets/typography';
import {
  MARK_IDS,
  MARKER_POSITIONS,
  TARGET_POSITIONS,
} from './annotation-positions';
import {SpeciesIllustration} from './SpeciesIllustration';

const MAX_ILLUSTRATION_SIZE = 440;
const PLATE_PADDING = 12;
const MARKER_SIZE = 24;

const Plate = styled(Panel)`
  align-items: center;
  padding: ${PLATE_PADDING}px;
  margin-bottom: 6px;
`;

const MarkerDisc = styled.View`
  width: ${MARKER_SIZE}px;
  height: ${MARKER_SIZE}px;
  justify-content: center;
  border-radius: ${MARKER_SIZE / 2}px;
  background-color: ${({theme}) => theme.colors.primary};
`;

const MarkerAnchor = styled.View<{$position: [number, number]}>`
  position: absolute;
  left: ${({$position}) => $position[0]}%;
  top: ${({$position}) => $position[1]}%;
  margin: ${-MARKER_SIZE / 2}px;
`;

function Marker({index}: {index: number}): ReactElement {
  return (
    <MarkerDisc aria-hidden>
      <CaptionText
        $color="onPrimary"
        $font="bold"
        $align="center"
        allowFontScaling={false}>
        {index + 1}
      </CaptionText>
    </MarkerDisc>
  );
}

/** The large drawing with numbered identifying marks, and their legend. */
export function AnnotatedIllustration({
  speciesCode,
}: {
  speciesCode: KnownSpeciesCode;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const size = Math.min(
    width - 2 * (PAGE_PADDING + PLATE_PADDING),
    MAX_ILLUSTRATION_SIZE,
  );
  return (
    <Column $gap={10}>
      <Plate aria-hidden>
        <View>
          <SpeciesIllustration speciesCode={speciesCode} size={size} />
          <Svg
            width={size}
            height={size}
            viewBox="0 0 100 100"
            style={StyleSheet.absoluteFill}>
            {MARK_IDS.map(markId => {
              const [x, y] = TARGET_POSITIONS[speciesCode][markId];
              const leaderPath = `M${MARKER_POSITIONS[markId].join(' ')}L${x} ${y}`;
              return (
                <G key={markId} stroke={colors.surface}>
                  <Path d={leaderPath} strokeWidth={0.9} />
                  <Path
                    d={leaderPath}
                    strokeWidth={0.4}
                    stroke={colors.primary}
                  />
                  <Circle
                    cx={x}
                    cy={y}
                    r={0.9}
                    strokeWidth={0.35}
                    fill={colors.primary}
                  />
                </G>
              );
            })}
          </Svg>
          {MARK_IDS.map((markId, index) => (
            <MarkerAnchor key={markId} $position={MARKER_POSITIONS[markId]}>
              <Marker index={index} />
            </MarkerAnchor>
          ))}
        </View>
      </Plate>
      <SectionTitle>{t('species.labels.identification')}</SectionTitle>
      {MARK_IDS.map((markId, index) => (
        <Row key={markId} $gap={10} $align="flex-start">
          <Marker index={index} />
          <BodyText>
            {t(`species.profiles.${speciesCode}.marks.${markId}`)}
          </BodyText>
        </Row>
      ))}
    </Column>
  );
}
