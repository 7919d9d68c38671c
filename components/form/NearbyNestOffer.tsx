import isEqual from 'fast-deep-equal';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CalendarDate} from '../../models/calendar-date';
import {linkNest} from '../../models/form-nest-links';
import type {MeasuredLocation} from '../../models/location';
import {findNearestNest} from '../../models/nest-selection';
import {FlexColumn, Row} from '../../stylesheets/layout';
import {CaptionText, RowTitle} from '../../stylesheets/typography';
import {Button} from '../generic/Button';
import {IconButton} from '../generic/IconButton';
import {useKeyboardVisibility} from '../generic/use-keyboard-visibility';
import {useDistanceFormatter} from '../map/use-distance-formatter';
import {useNestHistories} from '../nests/use-nest-histories';
import {useNestNameFormatter} from '../nests/use-nest-name-formatter';
import {useFormActions} from './form-context';

interface NearbyNestOfferProps {
  location: MeasuredLocation;
  observedOn: CalendarDate;
  linkedNestId: string | null;
}

/** Belongs in the footer: it appears with a GPS fix, and must not move the fields. */
export const NearbyNestOffer = memo(
  ({
    location,
    observedOn,
    linkedNestId,
  }: NearbyNestOfferProps): ReactElement | null => {
    const {t} = useTranslation();
    const {updateValues} = useFormActions();
    const formatDistance = useDistanceFormatter();
    const formatNestName = useNestNameFormatter();
    const histories = useNestHistories();
    const [dismissedNestId, setDismissedNestId] = useState<string>();
    // Above the keyboard, a small phone has no room for both the offer and the input.
    const isKeyboardVisible = useKeyboardVisibility();
    const isLinked = linkedNestId !== null && histories.has(linkedNestId);
    const nearestNest =
      !isLinked && findNearestNest(histories.values(), location, observedOn);
    if (
      isKeyboardVisible ||
      !nearestNest ||
      nearestNest.history.nest.id === dismissedNestId
    ) {
      return null;
    }

    const {history, distanceM} = nearestNest;
    return (
      <Row $gap={4}>
        <FlexColumn>
          <RowTitle numberOfLines={2}>{formatNestName(history.nest)}</RowTitle>
          <CaptionText>
            {t('form.nest.nearby', {distance: formatDistance(distanceM)})}
          </CaptionText>
        </FlexColumn>
        <Button
          variant="secondary"
          label={t('form.nest.link')}
          onPress={() => updateValues(values => linkNest(values, history))}
        />
        <IconButton
          icon={X}
          label={t('form.nest.dismiss')}
          onPress={() => setDismissedNestId(history.nest.id)}
        />
      </Row>
    );
  },
  isEqual,
);
