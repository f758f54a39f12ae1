import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform, ScrollView, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createMemoryServer } from '../../../dev/memoryServer/createMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';
import { navigationRef } from '../../navigation/navigationRef';

const SHEET_TITLE = 'Join with an invite link';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function setKeyboardState(keyboardState) {
  useKeyboardState.mockImplementation((selector) => selector(keyboardState));
}

async function openFormSheet() {
  await renderApp({ server: createMemoryServer() });
  await pressButton(SHEET_TITLE);
}

function querySheetTitle() {
  return screen.queryByRole('heading', { name: SHEET_TITLE });
}

/** Android calls the most recent listener first. */
function pressBackButton() {
  return act(async () => addBackListener.mock.lastCall[1]());
}

beforeEach(() => setKeyboardState({ isVisible: false }));

describe('a backdrop press', () => {
  function emitSheetEvent(...eventArguments) {
    fireEvent(screen.UNSAFE_getByType(BottomSheet.type), ...eventArguments);
  }

  it('is ignored while the sheet is opening', async () => {
    await openFormSheet();
    emitSheetEvent('animate', -1, 0);

    await pressButton('Close');

    expect(querySheetTitle()).toBeOnTheScreen();
  });

  it('closes the sheet once it is open', async () => {
    await openFormSheet();
    emitSheetEvent('animate', -1, 0);
    emitSheetEvent('change', 0);

    await pressButton('Close');

    expect(querySheetTitle()).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    it('closes the sheet', async () => {
      await openFormSheet();

      await pressBackButton();

      expect(querySheetTitle()).toBeNull();
    });

    it('asks before it discards typed text', async () => {
      await openFormSheet();
      await fillField('Invite link', 'https://');

      await pressBackButton();

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
  });
}

describe('a sheet whose screen is covered', () => {
  it('does not cover the new screen', async () => {
    await openFormSheet();

    await act(async () => navigationRef.navigate('SignUp'));

    expect(querySheetTitle()).toBeNull();
  });

  it('returns with its typed text', async () => {
    await openFormSheet();
    await fillField('Invite link', 'https://');
    await act(async () => navigationRef.navigate('SignUp'));

    await pressButton('Back');

    expect(screen.getByLabelText('Invite link')).toHaveDisplayValue('https://');
  });
});

describe('a sheet that the keyboard shrinks to 200 pt', () => {
  it.each([
    [300, [[{ y: 188 }]]],
    [100, []],
  ])('scrolls a focused field at %i pt with the calls %j', async (fieldTop, expectedCalls) => {
    setKeyboardState({ isVisible: true, height: 300, target: 1 });
    await openFormSheet();
    const sheet = within(screen.getByLabelText(SHEET_TITLE));
    ScrollView.prototype.scrollTo.mockClear();
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 358, 56),
    });

    fireEvent(sheet.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(expectedCalls);
  });
});

it('announces a field error on iOS only, which has no live regions', async () => {
  await openFormSheet();
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

  await pressButton('Continue');

  await screen.findByRole('alert');
  expect(announce).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
