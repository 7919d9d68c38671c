import type {
  AndroidNativeProps,
  IOSNativeProps,
} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Keyboard} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {ThemeProvider} from 'styled-components/native';
import {
  createAndroidDateTimePicker,
  createIosDateTimePicker,
} from '../../adapters/date-time-picker';
import {THEMES} from '../../stylesheets/themes';
import {createI18n} from '../../translation';

const i18n = createI18n('en');
const CHANGE_EVENT = {nativeEvent: {timestamp: 0, utcOffset: 0}};
const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

function Providers({children}) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={THEMES.night}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function createProps(mode, value) {
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  return {mode, value, title: 'When', language: 'ty', ...callbacks};
}

describe('Android', () => {
  function renderPicker(props) {
    const dialogs: AndroidNativeProps[] = [];
    const dismiss = jest.fn(async () => {
      dialogs.at(-1).onDismiss();
      return true;
    });
    const Picker = createAndroidDateTimePicker({
      open: dialog => dialogs.push(dialog),
      dismiss,
    });
    render(<Picker {...props} />, {wrapper: Providers});
    return {Picker, dialogs, dismiss};
  }

  test('picks a local date, up to the end of the maximum date', () => {
    const props = createProps('date', '2026-11-14');
    const [dialog] = renderPicker({
      ...props,
      maximumDate: '2026-11-14',
    }).dialogs;
    expect(dialog.value).toEqual(new Date(2026, 10, 14, 12));
    expect(dialog.maximumDate).toEqual(new Date('2026-11-14T23:59:59.999'));
    dialog.onValueChange(CHANGE_EVENT, new Date(2026, 0, 2, 12));
    expect(props.onConfirm).toHaveBeenCalledWith('2026-01-02');
  });

  test('dismisses the keyboard, which would return when the dialog closes', () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
    renderPicker(createProps('time', '06:30'));
    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });

  test('new callbacks are used without reopening the dialog', () => {
    const {Picker, dialogs} = renderPicker(createProps('time', '06:30'));
    const nextProps = createProps('time', '06:30');
    screen.rerender(<Picker {...nextProps} />);
    expect(dialogs).toHaveLength(1);
    dialogs[0].onDismiss();
    expect(nextProps.onCancel).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog without a cancel', () => {
    const props = createProps('time', '06:30');
    const {dismiss} = renderPicker(props);
    screen.unmount();
    expect(dismiss).toHaveBeenCalledWith('time');
    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

describe('iOS', () => {
  function renderPicker(props) {
    const Wheels = jest.fn((_props: IOSNativeProps) => null);
    const Picker = createIosDateTimePicker(Wheels);
    render(<Picker {...props} />, {wrapper: Providers});
    return Wheels.mock.lastCall[0];
  }

  test('shows themed wheels in UTC, and reports the time only on Done', () => {
    const props = createProps('time', '06:30');
    const wheels = renderPicker(props);
    expect(wheels).toMatchObject({
      value: new Date('2020-01-01T06:30:00Z'),
      timeZoneName: 'UTC',
      locale: 'fr',
      textColor: THEMES.night.colors.text,
    });
    act(() =>
      wheels.onValueChange(CHANGE_EVENT, new Date('2020-01-01T02:15Z')),
    );
    expect(props.onConfirm).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(props.onConfirm).toHaveBeenCalledWith('02:15');
  });

  test('Cancel reports no value', () => {
    const props = createProps('date', '2026-11-14');
    renderPicker(props);
    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
