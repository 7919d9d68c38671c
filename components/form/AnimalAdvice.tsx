import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Panel, Row} from '../../stylesheets/layout';
import {BodyText, RowTitle} from '../../stylesheets/typography';
import {Icon} from '../generic/Icon';
import {useAnnouncement} from '../generic/use-announcement';

export const AnimalAdvice = memo(
  ({condition}: {condition: 'stranded' | 'dead' | 'injured'}): ReactElement => {
    const {t} = useTranslation();
    const title = t(`form.advice.${condition}.title`);
    useAnnouncement(title);
    return (
      <Panel $gap={8}>
        <Row $gap={10} $align="flex-start">
          <Icon icon={HeartHandshake} />
          <RowTitle $color="primary">{title}</RowTitle>
        </Row>
        <Row $gap={10} $align="flex-start">
          <Icon icon={Check} color="success" />
          <BodyText>{t(`form.advice.${condition}.do`)}</BodyText>
        </Row>
        <Row $gap={10} $align="flex-start">
          <Icon icon={Ban} color="error" />
          <BodyText>{t(`form.advice.${condition}.doNot`)}</BodyText>
        </Row>
      </Panel>
    );
  },
);
