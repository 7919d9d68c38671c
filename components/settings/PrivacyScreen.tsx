import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlexColumn, Row} from '../../stylesheets/layout';
import {BodyText, SectionTitle} from '../../stylesheets/typography';
import {Icon} from '../generic/Icon';
import {Screen} from '../generic/Screen';

const TOPICS = [
  {name: 'position', icon: LockKeyhole},
  {name: 'content', icon: Camera},
  {name: 'identity', icon: EyeOff},
  {name: 'control', icon: ShieldCheck},
] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')} endAction={null}>
      {TOPICS.map(({name, icon}) => (
        <Row key={name} $gap={12} $align="flex-start">
          <Icon icon={icon} size={24} />
          <FlexColumn $gap={4}>
            <SectionTitle>
              {t(`settings.privacy.topics.${name}.title`)}
            </SectionTitle>
            <BodyText>{t(`settings.privacy.topics.${name}.text`)}</BodyText>
          </FlexColumn>
        </Row>
      ))}
    </Screen>
  );
}
