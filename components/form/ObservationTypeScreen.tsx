import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {OBSERVATION_TYPES} from '../../models/fields';
import {canWriteObservationType} from '../../models/roles';
import {Column} from '../../stylesheets/layout';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {CaptionText, RowTitle} from '../../stylesheets/typography';
import {useSession} from '../app-context';
import {TileGrid} from '../generic/grids';
import {Icon} from '../generic/Icon';
import {NightModeButton} from '../generic/NightModeButton';
import {Screen} from '../generic/Screen';
import {Touchable} from '../generic/Touchable';
import {ICON_BY_TYPE} from '../generic/type-icons';
import type {ScreenProps} from '../navigation-types';
import {UnfinishedFormNotice} from './UnfinishedFormNotice';

/** Three rows nearly fill the window, which brings them within reach of a thumb. */
const TILE_HEIGHT_RATIO = 0.22;

const Tile = styled(Touchable)<{$windowHeight: number}>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${({$windowHeight}) => $windowHeight * TILE_HEIGHT_RATIO}px;
  padding: 12px 4px;
  border-width: 1px;
  border-color: ${({theme}) => theme.colors.divider};
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const TileTitle = styled(RowTitle)`
  font-size: 18px;
  line-height: 24px;
`;

export function ObservationTypeScreen({
  navigation,
}: ScreenProps<'ObservationType'>): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const role = useSession(state => state.account?.user.role ?? null);
  return (
    <Screen title={t('form.typeTitle')} endAction={<NightModeButton />}>
      <UnfinishedFormNotice />
      <TileGrid minTileWidth={136}>
        {OBSERVATION_TYPES.filter(type =>
          canWriteObservationType(role, type),
        ).map(type => (
          <Tile
            key={type}
            $windowHeight={height}
            onPress={() =>
              navigation.navigate('ObservationForm', {mode: 'create', type})
            }>
            <Icon icon={ICON_BY_TYPE[type]} size={56} />
            <Column>
              <TileTitle $align="center">{t(`fields.types.${type}`)}</TileTitle>
              <CaptionText $align="center">
                {t(`form.typeDescriptions.${type}`)}
              </CaptionText>
            </Column>
          </Tile>
        ))}
      </TileGrid>
    </Screen>
  );
}
