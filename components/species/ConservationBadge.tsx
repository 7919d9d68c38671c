import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type IucnStatus, SPECIES_BY_CODE} from '../../models/species';
import type {KnownSpeciesCode} from '../../models/species-codes';
import {Column} from '../../stylesheets/layout';
import type {ColorToken} from '../../stylesheets/themes';
import {CaptionText} from '../../stylesheets/typography';
import type {IconComponent} from '../generic/Icon';
import {StatusLabel} from '../generic/StatusLabel';

const STYLE_BY_STATUS: Record<
  IucnStatus,
  {icon: IconComponent; color: ColorToken}
> = {
  LC: {icon: ShieldCheck, color: 'success'},
  NT: {icon: CircleAlert, color: 'warning'},
  VU: {icon: TriangleAlert, color: 'warning'},
  EN: {icon: OctagonAlert, color: 'error'},
  CR: {icon: OctagonAlert, color: 'error'},
  DD: {icon: CircleQuestionMark, color: 'textMuted'},
};

/** The global IUCN category with its year, and the regional one where it is worse. */
export function ConservationBadge({
  speciesCode,
}: {
  speciesCode: KnownSpeciesCode;
}): ReactElement {
  const {t} = useTranslation();
  const {iucnStatus, iucnYear, regionalIucnStatus} =
    SPECIES_BY_CODE[speciesCode];
  return (
    <Column>
      <StatusLabel
        {...STYLE_BY_STATUS[iucnStatus]}
        label={`${t(`species.statuses.${iucnStatus}`)} (${iucnYear})`}
      />
      {regionalIucnStatus && (
        <CaptionText>
          {t('species.regionalStatus', {
            status: t(`species.statuses.${regionalIucnStatus}`),
          })}
        </CaptionText>
      )}
    </Column>
  );
}
