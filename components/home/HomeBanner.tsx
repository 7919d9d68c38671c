import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {Column, FlexColumn, Row} from '../../stylesheets/layout';
import {PAGE_PADDING} from '../../stylesheets/metrics';
import {BodyText, PageTitle} from '../../stylesheets/typography';
import {Button} from '../generic/Button';
import {SpeciesIllustration} from '../species/SpeciesIllustration';

const MAX_ILLUSTRATION_SIZE = 220;
/** Larger text needs the whole width, and the button must stay in view. */
const MAX_ILLUSTRATED_FONT_SCALE = 1.3;

const FullBleed = styled.View`
  margin: -${PAGE_PADDING}px -${PAGE_PADDING}px -12px;
  overflow: hidden;
`;

const Content = styled(Column)`
  padding: 20px ${PAGE_PADDING}px 10px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const RotatedIllustration = styled.View`
  transform: rotate(-24deg);
`;

/** The invitation to log an observation, above a shoreline. */
export function HomeBanner(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  return (
    <FullBleed>
      <Content $gap={18}>
        <Row $gap={8}>
          <FlexColumn $gap={6}>
            <PageTitle>{t('home.title')}</PageTitle>
            <BodyText>{t('home.subtitle')}</BodyText>
          </FlexColumn>
          {fontScale <= MAX_ILLUSTRATED_FONT_SCALE && (
            <RotatedIllustration>
              <SpeciesIllustration
                speciesCode="Cm"
                size={Math.min((width - 64) / 2, MAX_ILLUSTRATION_SIZE)}
              />
            </RotatedIllustration>
          )}
        </Row>
        <Button
          icon={Plus}
          label={t('common.newObservation')}
          onPress={() => navigation.navigate('ObservationType')}
        />
      </Content>
      <Svg
        aria-hidden
        width="100%"
        height={30}
        viewBox="0 0 390 30"
        preserveAspectRatio="none">
        <Path
          d="M0 0h390v20c-50 14-90 4-140 2S160 34 105 28 40 16 0 24z"
          fill={colors.sand}
        />
        <Path
          d="M0 0h390v8c-45 16-90 8-138 4S160 24 108 18 42 4 0 15z"
          fill={colors.surface}
        />
      </Svg>
    </FullBleed>
  );
}
