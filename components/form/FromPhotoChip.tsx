import ImageIcon from 'lucide-react-native/icons/image';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Panel} from '../../stylesheets/layout';
import {StatusLabel} from '../generic/StatusLabel';

const Container = styled(Panel)`
  padding: 2px 8px;
`;

export function FromPhotoChip(): ReactElement {
  const {t} = useTranslation();
  return (
    <Container>
      <StatusLabel
        icon={ImageIcon}
        label={t('form.fromPhoto')}
        color="primary"
      />
    </Container>
  );
}
