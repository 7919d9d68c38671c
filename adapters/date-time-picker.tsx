import type NativeDateTimePicker from '@react-native-community/datetimepicker';
import type {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {type ComponentType, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import type {DateTimePickerProps} from '../components/app-dependencies';
import {Dialog} from '../components/generic/Dialog';

type PickerValueProps = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'maximumDate'
>;

interface NativeValueProps {
  mode: DateTimePickerProps['mode'];
  value: Date;
  maximumDate?: Date;
  timeZoneName?: string;
}

/**
 * The library works on instants. A time is picked in UTC, which has no daylight
 * saving gaps. A date is picked at local noon, which no offset change moves to
 * another day.
 */
function createNativeValueProps({
  mode,
  value,
  maximumDate,
}: PickerValueProps): NativeValueProps {
  if (mode === 'time') {
    return {mode, value: new Date(`2020-01-01T${value}Z`), timeZoneName: 'UTC'};
  }
  return {
    mode,
    value: moment(value).hour(12).toDate(),
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

function formatWallClock(mode: NativeValueProps['mode'], date: Date): string {
  return mode === 'time'
    ? moment.utc(date).format('HH:mm')
    : moment(date).format('YYYY-MM-DD');
}

/** The system's dialog, which has its own title and follows the system's language. */
export function createAndroidDateTimePicker(
  dialogApi: typeof DateTimePickerAndroid,
): ComponentType<DateTimePickerProps> {
  return function AndroidDateTimePicker(props) {
    const {mode, value, maximumDate} = props;
    const {t} = useTranslation();
    const textColor = useTheme().colors.primary;
    // Opening an open dialog resets its selection, so new callbacks must not rerun the effect.
    const latestProps = useRef(props);
    useEffect(() => {
      latestProps.current = props;
    });

    useEffect(() => {
      let isMounted = true;
      const reportCancel = (): void => {
        if (isMounted) {
          latestProps.current.onCancel();
        }
      };
      Keyboard.dismiss();
      dialogApi.open({
        ...createNativeValueProps({mode, value, maximumDate}),
        is24Hour: true,
        positiveButton: {label: t('common.done'), textColor},
        negativeButton: {label: t('common.cancel'), textColor},
        onValueChange: (_event, date) =>
          latestProps.current.onConfirm(formatWallClock(mode, date)),
        onDismiss: reportCancel,
        onError: reportCancel,
      });
      return () => {
        // `dismiss` triggers `onDismiss`.
        isMounted = false;
        dialogApi.dismiss(mode);
      };
    }, [mode, value, maximumDate, t, textColor]);
    return null;
  };
}

/** The wheels have a fixed width, with empty margins that a narrow dialog can clip. */
const WheelContainer = styled.View`
  align-items: center;
  overflow: hidden;
`;

/** Wheels in the app's own dialog: the only style whose text color can follow the night theme. */
export function createIosDateTimePicker(
  WheelPicker: typeof NativeDateTimePicker,
): ComponentType<DateTimePickerProps> {
  return function IosDateTimePicker(props) {
    const {mode, title, language, onConfirm, onCancel} = props;
    const {t} = useTranslation();
    const theme = useTheme();
    const [selection, setSelection] = useState({mode, value: props.value});
    const value = selection.mode === mode ? selection.value : props.value;
    return (
      <Dialog
        title={title}
        onDismiss={onCancel}
        actions={[
          {label: t('common.done'), onPress: () => onConfirm(value)},
          {label: t('common.cancel'), variant: 'text', onPress: onCancel},
        ]}>
        <WheelContainer>
          <WheelPicker
            {...createNativeValueProps({...props, value})}
            key={mode}
            display="spinner"
            // iOS has no Tahitian calendar data; French is French Polynesia's other language.
            locale={language === 'ty' ? 'fr' : language}
            textColor={theme.colors.text}
            themeVariant={theme.isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) =>
              setSelection({mode, value: formatWallClock(mode, date)})
            }
          />
        </WheelContainer>
      </Dialog>
    );
  };
}
