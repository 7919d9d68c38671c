import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {type ReactElement, useEffect, useState} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import styled from 'styled-components/native';
import type {PhotoSize} from '../../services/photo-file-service';
import {BORDER_RADIUS} from '../../stylesheets/metrics';
import {useObservations, useSyncStatus} from '../app-context';
import {Icon} from './Icon';

interface PhotoProps {
  observationId: string;
  photoId: string;
  size: PhotoSize;
  /** Must give the photo its dimensions. */
  style?: StyleProp<ViewStyle>;
}

const NIGHT_OPACITY = 0.3;

const Frame = styled.View`
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const DimmableImage = styled.Image`
  width: 100%;
  height: 100%;
  opacity: ${({theme}) => (theme.name === 'night' ? NIGHT_OPACITY : 1)};
`;

/** An observation's photo, downloaded on demand. Its parent provides the label. */
export function Photo({
  observationId,
  photoId,
  size,
  style,
}: PhotoProps): ReactElement {
  const loadPhotoUri = useObservations(state => state.loadPhotoUri);
  const isOnline = useSyncStatus(state => state.isOnline);
  const [result, setResult] = useState<{photoId: string; uri: string | null}>();

  // isOnline is a dependency so that a failed download is retried on reconnect.
  useEffect(() => {
    let isCurrent = true;
    loadPhotoUri(observationId, photoId, size)
      .catch(() => null)
      .then(uri => isCurrent && setResult({photoId, uri}));
    return () => {
      isCurrent = false;
    };
  }, [isOnline, loadPhotoUri, observationId, photoId, size]);

  const uri = result?.photoId === photoId ? result.uri : undefined;
  return (
    <Frame aria-hidden style={style}>
      {uri ? (
        <DimmableImage
          testID="photo"
          source={{uri}}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
        />
      ) : (
        <Icon
          icon={uri === null ? ImageOff : ImageIcon}
          color="outline"
          size={28}
        />
      )}
    </Frame>
  );
}
