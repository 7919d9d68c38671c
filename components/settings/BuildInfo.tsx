import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {computeKeyFingerprint} from '../../services/encryption-service';
import {Column} from '../../stylesheets/layout';
import {CaptionText} from '../../stylesheets/typography';
import {useDependencies} from '../app-context';

/** The app's version and the fingerprint of its built-in public key. */
export function BuildInfo(): ReactElement {
  const {t} = useTranslation();
  const dependencies = useDependencies();
  const [fingerprint, setFingerprint] = useState('');
  useEffect(() => {
    computeKeyFingerprint(dependencies).then(setFingerprint);
  }, [dependencies]);
  return (
    <Column $gap={8}>
      <CaptionText $font="semiBold">
        {t('settings.about.version', {version: dependencies.config.appVersion})}
      </CaptionText>
      <Column>
        <CaptionText $font="semiBold">
          {t('settings.about.fingerprint')}
        </CaptionText>
        <CaptionText selectable>{fingerprint}</CaptionText>
      </Column>
    </Column>
  );
}
