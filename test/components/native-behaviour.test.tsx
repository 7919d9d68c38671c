/** Behaviour that differs between a phone and the browser preview. */
import {fireEvent, screen} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  StyleSheet,
  TextInput,
} from 'react-native';
import {MapFrame} from '../../components/map/MapFrame';
import {createPhotoFixture} from '../support/photo-fixtures';
import {enterText, pressControl, runAndFlush} from '../support/render-app';
import {openNewForm, pickPhotos} from './form-driver';

afterEach(() => jest.clearAllMocks());

describe('Yoga, in a wrapping row', () => {
  async function listChildStyles() {
    await openNewForm('emergence');
    const styles = [];
    function collectStyles(node, isParentWrapping = false) {
      const style = StyleSheet.flatten(node.props?.style) ?? {};
      if (isParentWrapping) {
        styles.push(style);
      }
      node.children?.forEach(child =>
        collectStyles(child, style.flexWrap === 'wrap'),
      );
    }
    collectStyles(screen.toJSON());
    return styles;
  }

  test('ignores flexBasis if the child both grows and shrinks, so none shrinks', async () => {
    const styles = (await listChildStyles()).filter(
      style => style.flexBasis > 0,
    );
    expect(new Set(styles.map(style => style.flexShrink))).toEqual(
      new Set([0]),
    );
  });

  test('ignores margins when it centres a child, so one with unequal margins is not centred', async () => {
    const styles = (await listChildStyles()).filter(
      style => style.marginTop !== style.marginBottom,
    );
    expect(new Set(styles.map(style => style.alignSelf))).toEqual(
      new Set(['flex-end']),
    );
  });
});

describe('the keyboard', () => {
  test.each([
    ['a full-screen modal', 'Help me identify'],
    ['a dialog', 'Back'],
    ['the camera', 'Camera'],
    ['a toast', 'Use as the location'],
  ])('is dismissed for %s', async (_description, buttonName) => {
    await openNewForm('emergence');
    await enterText('Notes', 'nest at -17.5388, -149.8295');
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
    await pressControl(buttonName);
    expect(dismissSpy).toHaveBeenCalledTimes(1);
    dismissSpy.mockRestore();
  });

  test('of an input in a modal does not scroll the form under it', async () => {
    await openNewForm('track');
    const measureLayout = jest.fn();
    const focusSpy = jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValue({measureLayout});
    async function showKeyboardAndListMeasuredPages() {
      measureLayout.mockClear();
      await runAndFlush(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
      await runAndFlush(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
      return measureLayout.mock.calls.map(([page]) => page);
    }

    const formPage = (await showKeyboardAndListMeasuredPages()).at(-1);
    const isFormMeasured = async () =>
      (await showKeyboardAndListMeasuredPages()).includes(formPage);
    await pressControl('Help me identify');
    expect(await isFormMeasured()).toBe(false);
    await pressControl('Close');
    expect(await isFormMeasured()).toBe(true);
    focusSpy.mockRestore();
  });
});

test('a dialog waits for its open sibling, since iOS cannot present both', async () => {
  const {dependencies} = await openNewForm('track');
  await pressControl('Choose on the map');
  fireEvent(screen.UNSAFE_getByType(MapFrame).children[0], 'layout', {
    nativeEvent: {layout: {width: 390, height: 500}},
  });
  await pressControl('My location');
  await pressControl('Show the detailed map');
  await runAndFlush(() =>
    dependencies.locationProvider.emitError('unavailable'),
  );
  const queryErrorTitle = () =>
    screen.queryByRole('heading', {name: 'My location'});
  expect(queryErrorTitle()).toBeNull();

  await pressControl('Cancel');
  expect(queryErrorTitle()).toBeVisible();
});

test('with reduced motion, a modal has no animation from its first render', async () => {
  const motionMock = jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockResolvedValue(true);
  await openNewForm('track');
  fireEvent.press(screen.getByRole('button', {name: 'Help me identify'}));
  const {animationType} = screen.UNSAFE_getByType(Modal).props;
  await runAndFlush();
  motionMock.mockResolvedValue(false);
  expect(animationType).toBe('none');
});

test('a photo that is importing is labelled on a view, since ActivityIndicator ignores aria-label', async () => {
  const app = await openNewForm('emergence');
  jest
    .spyOn(app.dependencies.imageResizer, 'resizeImage')
    .mockReturnValue(new Promise(() => {}));
  await pickPhotos(app, await createPhotoFixture());
  expect(screen.getByRole('progressbar')).toHaveAccessibleName();
});
