import isEqual from 'fast-deep-equal';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import {memo, type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, type TextInput} from 'react-native';
import {choosePin, setCoordinateText} from '../../models/form-edits';
import type {FormError} from '../../models/form-fields';
import type {FormLocation, FormValues} from '../../models/form-values';
import {Panel} from '../../stylesheets/layout';
import {InputBox} from '../generic/InputBox';
import {LabeledField} from '../generic/LabeledField';
import {Notice} from '../generic/Notice';
import {StatusLabel} from '../generic/StatusLabel';
import {LocationPickerModal} from '../map/LocationPickerModal';
import {DeviceFailureNotice} from './DeviceFailureNotice';
import {ErrorFixes} from './ErrorFixes';
import {FieldContainer} from './FieldContainer';
import {useFormActions} from './form-context';
import {FromPhotoChip} from './FromPhotoChip';
import {LocationSummary, type MissingLocationReason} from './LocationSummary';
import {LocationToolbar} from './LocationToolbar';
import {useErrorMessage} from './use-error-message';
import {useGpsFix} from './use-gps-fix';

interface LocationFieldProps extends Pick<
  FormValues,
  'coordinateText' | 'isGpsRequested'
> {
  location: FormLocation | null;
  /** True when editing a record whose position only another device can show. */
  hasCiphertext: boolean;
  isFixLate: boolean;
  photoCount: number;
  error: FormError | undefined;
}

/** The number pads have no letters for hemispheres and, on iOS, no minus sign. */
const COORDINATE_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'default',
} as const);

function getMissingReason(
  {coordinateText, hasCiphertext}: LocationFieldProps,
  isSearching: boolean,
): MissingLocationReason {
  if (coordinateText.trim() !== '') {
    return 'typing';
  }
  if (isSearching) {
    return 'searching';
  }
  return hasCiphertext ? 'encrypted' : 'none';
}

export const LocationField = memo((props: LocationFieldProps): ReactElement => {
  const {location, coordinateText, isGpsRequested, isFixLate, error} = props;
  const {t} = useTranslation();
  const {updateValues, setFieldTouched} = useFormActions();
  const {isSearching, errorCode, requestFix} = useGpsFix(props.photoCount);
  const errorMessage = useErrorMessage(error);
  const inputRef = useRef<TextInput>(null);
  const [editor, setEditor] = useState<'map' | 'text' | null>(null);
  const isGpsRelevant =
    isGpsRequested ||
    (coordinateText === '' && (!location || location.source === 'automatic'));
  const getActionLabels = (
    action: 'gps' | 'map' | 'text',
  ): {label: string; accessibilityLabel: string} => ({
    label: t(`form.location.actions.${action}`),
    accessibilityLabel: t(`form.location.actionLabels.${action}`),
  });
  return (
    <FieldContainer fieldName="location">
      <LabeledField
        label={t('fields.labels.location')}
        labelAccessory={
          location?.source === 'photo' ? (
            <FromPhotoChip />
          ) : (
            <StatusLabel
              icon={Lock}
              label={t('form.location.privacy')}
              color="textMuted"
            />
          )
        }
        error={
          isSearching && error?.code === 'location_required'
            ? t('form.location.fixPending')
            : errorMessage
        }>
        <Panel $gap={2}>
          <LocationSummary
            location={location}
            missingReason={getMissingReason(props, isSearching)}
          />
          <LocationToolbar
            actions={[
              {
                ...getActionLabels('gps'),
                icon: LocateFixed,
                isBusy: isSearching && isGpsRelevant,
                onPress() {
                  setEditor(null);
                  requestFix();
                },
              },
              {
                ...getActionLabels('map'),
                icon: MapPin,
                onPress: () => setEditor('map'),
              },
              {
                ...getActionLabels('text'),
                icon: KeyboardIcon,
                onPress() {
                  setEditor('text');
                  inputRef.current?.focus();
                },
              },
            ]}
          />
        </Panel>
        {(editor === 'text' || coordinateText !== '') && (
          <InputBox
            ref={inputRef}
            label={t('form.location.inputLabel')}
            placeholder={t('form.location.placeholder')}
            value={coordinateText}
            isInvalid={error?.code === 'invalid_coordinates'}
            autoFocus={editor === 'text'}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            keyboardType={COORDINATE_KEYBOARD_TYPE}
            onChangeText={text =>
              updateValues(values => setCoordinateText(values, text))
            }
            onFocus={() => setEditor('text')}
            onBlur={() => setFieldTouched('location', coordinateText !== '')}
          />
        )}
      </LabeledField>
      {error && <ErrorFixes error={error} />}
      {errorCode && isGpsRelevant && editor !== 'text' && (
        <DeviceFailureNotice
          message={t(`map.gpsErrors.${errorCode}`)}
          isPermissionDenied={errorCode === 'permission_denied'}
        />
      )}
      {isFixLate && (
        <Notice severity="warning" message={t('form.location.lateFix')} />
      )}
      {editor === 'map' && (
        <LocationPickerModal
          initialLocation={location}
          onClose={() => setEditor(null)}
          onConfirm={pin => {
            setEditor(null);
            updateValues(values => choosePin(values, pin));
          }}
        />
      )}
    </FieldContainer>
  );
}, isEqual);
