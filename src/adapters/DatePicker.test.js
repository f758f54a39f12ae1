import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../dev/testing/userActions';
import { SheetHost } from '../components/common';
import { LanguageProvider } from '../i18n/LanguageProvider';
import { ThemeProvider } from '../theme';
import { DatePicker } from './DatePicker';

function Providers({ children }) {
  return (
    <ThemeProvider preference="dark">
      <LanguageProvider preference="en">
        <SheetHost>
          <NavigationContainer>{children}</NavigationContainer>
        </SheetHost>
      </LanguageProvider>
    </ThemeProvider>
  );
}

function renderDatePicker() {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  render(<DatePicker title="Ready date" value="2027-03-01" {...handlers} />, {
    wrapper: Providers,
  });
  return handlers;
}

const LATE_ON_MARCH_9 = new Date(2027, 2, 9, 23, 30);

if (Platform.OS === 'ios') {
  it('selects the local date of the calendar on Done', async () => {
    const { onSelect } = renderDatePicker();

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, LATE_ON_MARCH_9);
    await pressButton('Done');

    expect(onSelect).toHaveBeenCalledWith('2027-03-09');
  });

  it("draws the calendar in the app's theme", () => {
    renderDatePicker();

    expect(screen.UNSAFE_getByType(DateTimePicker).props.themeVariant).toBe('dark');
  });
} else {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open');
  beforeEach(() => openDialog.mockClear());

  it('selects the local date of the dialog', () => {
    const { onSelect } = renderDatePicker();

    openDialog.mock.lastCall[0].onValueChange({}, LATE_ON_MARCH_9);

    expect(onSelect).toHaveBeenCalledWith('2027-03-09');
  });

  it('closes when the dialog is dismissed', () => {
    const { onClose } = renderDatePicker();

    openDialog.mock.lastCall[0].onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not open the dialog again when its parent renders', () => {
    renderDatePicker();

    screen.rerender(<DatePicker value="2027-03-01" onSelect={jest.fn()} onClose={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
