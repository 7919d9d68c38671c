import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {Cluster} from '../../models/map-clusters';
import {CaptionText} from '../../stylesheets/typography';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useFormatters} from '../generic/use-formatters';

interface ClusterMarkerProps {
  cluster: Cluster;
  onPress(cluster: Cluster): void;
}

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;

const Badge = styled.View<{$isFilled: boolean}>`
  align-items: center;
  justify-content: center;
  min-width: 38px;
  height: 38px;
  padding: 0px 3px;
  border-width: 2px;
  border-radius: 19px;
  border-color: ${({theme, $isFilled}) => theme.colors[$isFilled ? 'background' : 'primary']};
  background-color: ${({theme, $isFilled}) => theme.colors[$isFilled ? 'primary' : 'background']};
`;

/** One record as its type's icon, or several as their count. */
export const ClusterMarker = memo(function ClusterMarkerContent({
  cluster,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatNumber} = useFormatters();
  const {type, observedAt} = cluster[0].observation;
  const isSingle = cluster.length === 1;
  const formattedCount = formatNumber(cluster.length);
  const label = isSingle
    ? `${t(`fields.types.${type}`)}, ${formatDate(observedAt)}`
    : t('map.observations.cluster', {formattedCount});
  return (
    <Target aria-label={label} onPress={() => onPress(cluster)}>
      <Badge $isFilled={!isSingle}>
        {isSingle ? (
          <Icon icon={ICON_BY_TYPE[type]} />
        ) : (
          <CaptionText
            $color="onPrimary"
            $font="bold"
            allowFontScaling={false}
            selectable={false}>
            {formattedCount}
          </CaptionText>
        )}
      </Badge>
    </Target>
  );
});
