import Unlink from 'lucide-react-native/icons/unlink';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {unlinkNest} from '../../models/form-nest-links';
import {FlexColumn, Panel} from '../../stylesheets/layout';
import {CaptionText, RowTitle} from '../../stylesheets/typography';
import {Icon} from '../generic/Icon';
import {IconButton} from '../generic/IconButton';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useNestHistories} from '../nests/use-nest-histories';
import {useNestNameFormatter} from '../nests/use-nest-name-formatter';
import {useFormActions} from './form-context';

const Container = styled(Panel)`
  flex-direction: row;
  padding: 4px 4px 4px 12px;
`;

/** Renders nothing if the nest has been deleted. */
export const LinkedNest = memo(
  ({nestId}: {nestId: string}): ReactElement | null => {
    const {t} = useTranslation();
    const {updateValues} = useFormActions();
    const formatNestName = useNestNameFormatter();
    const history = useNestHistories().get(nestId);
    if (!history) {
      return null;
    }
    return (
      <Container $gap={10} $align="center">
        <Icon icon={ICON_BY_TYPE.nest} size={28} />
        <FlexColumn>
          <CaptionText>{t('form.nest.linked')}</CaptionText>
          <RowTitle>{formatNestName(history.nest)}</RowTitle>
        </FlexColumn>
        <IconButton
          icon={Unlink}
          label={t('form.nest.unlink')}
          onPress={() => updateValues(unlinkNest)}
        />
      </Container>
    );
  },
);
