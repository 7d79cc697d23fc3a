import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Modal, Platform, Text, TextInput} from 'react-native';

import {createI18n} from '../../src/features/localisation/createI18n';
import {layoutDirection} from '../../src/shared/native/layoutDirection';
import {ServicesContext} from '../../src/shared/ports/services';
import {Overlay} from '../../src/shared/ui/overlay/Overlay';

jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: jest.requireActual('react-native').View,
}));

const i18n = createI18n('en');
const closeOuter = jest.fn();
const closeInner = jest.fn();

const ReasonInput = () => {
  const [text, setText] = useState('');
  return <TextInput placeholder="Reason" value={text} onChangeText={setText} />;
};

const NestedOverlays = ({isInnerOpen = true, innerText = 'Inner'}) => (
  <ServicesContext value={{layoutDirection}}>
    <I18nextProvider i18n={i18n}>
      <Overlay label="Outer overlay" onClose={closeOuter}>
        <Text>Outer</Text>
        {isInnerOpen && (
          <Overlay label="Inner overlay" onClose={closeInner}>
            <Text>{innerText}</Text>
            <ReasonInput />
          </Overlay>
        )}
      </Overlay>
    </I18nextProvider>
  </ServicesContext>
);

afterEach(() => {
  Platform.OS = 'ios';
  jest.clearAllMocks();
});

test('on iOS, a nested overlay shares its parent’s modal', () => {
  render(<NestedOverlays />);

  expect(screen.getByText('Inner')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('on Android, a nested overlay has its own modal for the back button', () => {
  Platform.OS = 'android';
  render(<NestedOverlays />);

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(2);
});

test('a nested overlay hides its parent from VoiceOver until it closes', () => {
  render(<NestedOverlays />);
  expect(screen.queryByText('Outer')).toBeNull();

  screen.rerender(<NestedOverlays isInnerOpen={false} />);
  expect(screen.getByText('Outer')).toBeVisible();
});

test('a nested overlay keeps typed text when its props change', () => {
  render(<NestedOverlays />);
  fireEvent.changeText(screen.getByPlaceholderText('Reason'), 'Asleep');

  screen.rerender(<NestedOverlays innerText="Updated" />);

  expect(screen.getByText('Updated')).toBeVisible();
  expect(screen.getByPlaceholderText('Reason')).toHaveDisplayValue('Asleep');
});

test('VoiceOver’s escape gesture closes only the top overlay', () => {
  render(<NestedOverlays />);

  fireEvent(screen.getByText('Inner'), 'accessibilityEscape');

  expect(closeInner).toHaveBeenCalledTimes(1);
  expect(closeOuter).not.toHaveBeenCalled();
});
