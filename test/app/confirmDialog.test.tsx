import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {BackHandler, Modal} from 'react-native';

import {createI18n} from '../../src/features/localisation/createI18n';
import {layoutDirection} from '../../src/shared/native/layoutDirection';
import {ServicesContext} from '../../src/shared/ports/services';
import {ConfirmDialog} from '../../src/shared/ui/overlay/ConfirmDialog';

jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: jest.requireActual('react-native').View,
}));
jest.useFakeTimers();

const renderDialog = () => {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(
    <ServicesContext value={{layoutDirection}}>
      <I18nextProvider i18n={createI18n('en')}>
        <ConfirmDialog title="Correct?" message="It is kept." confirmLabel="Yes" {...handlers} />
      </I18nextProvider>
    </ServicesContext>,
  );
  return handlers;
};

test('unmounts although React Native has no BackHandler.removeEventListener', () => {
  renderDialog();

  expect(BackHandler.removeEventListener).toBeUndefined();
  expect(screen.unmount).not.toThrow();
});

test('its main button confirms', () => {
  const {onConfirm} = renderDialog();
  fireEvent.press(screen.getByRole('button', {name: 'Yes'}));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('Android’s back button cancels', () => {
  const {onCancel} = renderDialog();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onCancel).toHaveBeenCalledTimes(1);
});
