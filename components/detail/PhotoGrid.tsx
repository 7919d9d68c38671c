import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {PhotoReference} from '../../models/observation';
import {Column, FlexColumn, Row} from '../../stylesheets/layout';
import {SectionTitle} from '../../stylesheets/typography';
import {ModalScreen} from '../generic/ModalScreen';
import {Photo} from '../generic/Photo';
import {Touchable} from '../generic/Touchable';
import {Pager} from './Pager';
import {PagerControls} from './PagerControls';

interface PhotoGridProps {
  observationId: string;
  /** Must not be empty. */
  photos: readonly PhotoReference[];
}

const Grid = styled(Row)`
  margin: -2px;
`;

const Cell = styled(Touchable)`
  width: 25%;
  aspect-ratio: 1;
  padding: 2px;
`;

const Thumbnail = styled(Photo)`
  flex: 1;
`;

const FullPhoto = styled(Photo)`
  flex: 1;
  border-radius: 0px;
`;

/** Quarter-width thumbnails, each of which opens a full-screen pager. */
export function PhotoGrid({
  observationId,
  photos,
}: PhotoGridProps): ReactElement {
  const {t} = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const photoIds = photos.map(({id}) => id);
  // A sync can remove photos while the pager is open.
  const pager =
    selectedIndex === null
      ? null
      : {
          index: Math.min(selectedIndex, photos.length - 1),
          onChangeIndex: setSelectedIndex,
        };
  const formatLabel = (photoId: string): string =>
    t('detail.photos.label', {
      position: photoIds.indexOf(photoId) + 1,
      total: photos.length,
    });
  return (
    <Column $gap={8}>
      <SectionTitle>{t('fields.labels.photos')}</SectionTitle>
      <Grid $wrap>
        {photoIds.map((photoId, index) => (
          <Cell
            key={photoId}
            aria-label={formatLabel(photoId)}
            onPress={() => setSelectedIndex(index)}>
            <Thumbnail
              observationId={observationId}
              photoId={photoId}
              size="thumbnail"
            />
          </Cell>
        ))}
      </Grid>
      {pager && (
        <ModalScreen
          title={t('fields.labels.photos')}
          isScrollable={false}
          onClose={() => setSelectedIndex(null)}
          footer={
            photos.length > 1 && (
              <PagerControls
                {...pager}
                pageCount={photos.length}
                previousLabel={t('detail.photos.previous')}
                nextLabel={t('detail.photos.next')}
              />
            )
          }>
          <Pager
            {...pager}
            pageIds={photoIds}
            renderPage={photoId => (
              <FlexColumn
                accessible
                role="img"
                aria-label={formatLabel(photoId)}>
                <FullPhoto
                  observationId={observationId}
                  photoId={photoId}
                  size="full"
                />
              </FlexColumn>
            )}
          />
        </ModalScreen>
      )}
    </Column>
  );
}
