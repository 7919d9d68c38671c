import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {removePhoto} from '../../models/form-autofill';
import type {PhotoReference} from '../../models/observation';
import {Panel} from '../../stylesheets/layout';
import {useDependencies} from '../app-context';
import {Dialog} from '../generic/Dialog';
import {TileGrid} from '../generic/grids';
import {Icon} from '../generic/Icon';
import {Photo} from '../generic/Photo';
import {Spinner} from '../generic/Spinner';
import {Touchable} from '../generic/Touchable';
import {useFormActions} from './form-context';

interface PhotoTilesProps {
  observationId: string;
  photos: readonly PhotoReference[];
  /** Photos that are still being imported. */
  pendingCount: number;
}

const styles = StyleSheet.create({square: {width: '100%', aspectRatio: 1}});

const RemoveBadge = styled.View`
  position: absolute;
  top: 4px;
  right: 4px;
  padding: 4px;
  border-radius: 12px;
  background-color: ${({theme}) => theme.colors.background};
`;

/** Removal asks first, because the form holds the only copy of a photo from the camera. */
export function PhotoTiles({
  observationId,
  photos,
  pendingCount,
}: PhotoTilesProps): ReactElement {
  const {t} = useTranslation();
  const {clock} = useDependencies();
  const {updateValues} = useFormActions();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const closeDialog = (): void => setSelectedId(null);
  return (
    <>
      <TileGrid minTileWidth={88}>
        {photos.map(({id}, index) => (
          <Touchable
            key={id}
            aria-label={t('form.photos.removeLabel', {number: index + 1})}
            onPress={() => setSelectedId(id)}>
            <Photo
              observationId={observationId}
              photoId={id}
              size="thumbnail"
              style={styles.square}
            />
            <RemoveBadge>
              <Icon icon={X} color="text" size={16} />
            </RemoveBadge>
          </Touchable>
        ))}
        {Array.from({length: pendingCount}, (_, index) => (
          <Panel
            key={index}
            accessible
            role="progressbar"
            aria-label={t('form.photos.importing')}
            $justify="center"
            style={styles.square}>
            <Spinner />
          </Panel>
        ))}
      </TileGrid>
      {selectedId && (
        <Dialog
          title={t('form.photos.removeTitle')}
          onDismiss={closeDialog}
          actions={[
            {
              label: t('form.photos.remove'),
              variant: 'destructive',
              onPress() {
                closeDialog();
                updateValues(values =>
                  removePhoto(values, selectedId, clock.getTimeMs()),
                );
              },
            },
            {label: t('common.cancel'), variant: 'text', onPress: closeDialog},
          ]}>
          <Photo
            observationId={observationId}
            photoId={selectedId}
            size="full"
            style={styles.square}
          />
        </Dialog>
      )}
    </>
  );
}
