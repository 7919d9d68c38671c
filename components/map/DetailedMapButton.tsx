import Layers from 'lucide-react-native/icons/layers';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationDialog} from '../generic/ConfirmationDialog';
import {MapButton} from './MapControls';
import {type MapSource, SDK_VENDOR_NAME} from './use-map-source';

/** Switches to the detailed map, after telling the user who will see the area. */
export function DetailedMapButton({
  source,
}: {
  source: MapSource;
}): ReactElement | null {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {providerName, isDetailRequested, setIsDetailRequested} = source;
  if (providerName === null) {
    return null;
  }
  return (
    <>
      <MapButton
        icon={Layers}
        label={t(`map.detailedMap.${isDetailRequested ? 'hide' : 'show'}`)}
        isActive={isDetailRequested}
        onPress={() =>
          isDetailRequested
            ? setIsDetailRequested(false)
            : setIsDialogOpen(true)
        }
      />
      {isDialogOpen && (
        <ConfirmationDialog
          title={t('map.detailedMap.consentTitle')}
          message={t('map.detailedMap.consentMessage', {
            providers: [...new Set([providerName, SDK_VENDOR_NAME])].join(', '),
          })}
          confirmLabel={t('map.detailedMap.confirm')}
          onConfirm={async () => setIsDetailRequested(true)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
