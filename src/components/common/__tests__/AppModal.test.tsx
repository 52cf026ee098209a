import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { AppModal } from '../AppModal';

jest.mock('../../../hooks/useReducedMotion', () => ({ useReducedMotion: () => false }));

afterEach(() => jest.restoreAllMocks());

/** Shows a modal as the native view reports it, closes it and waits for the exit animation. */
async function showAndClose(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onHidden = jest.fn();
  const createModal = isVisible => (
    <AppModal
      label="Sheet"
      entrance="fade"
      isVisible={isVisible}
      onClose={jest.fn()}
      onHidden={onHidden}
    >
      <Text>Content</Text>
    </AppModal>
  );
  render(createModal(true));
  fireEvent(screen.getByText('Content'), 'show');
  screen.rerender(createModal(false));
  await waitFor(() => expect(screen.queryByText('Content')).toBeNull());
  return onHidden;
}

it('calls onHidden on iOS only after the native dismissal', async () => {
  const onHidden = await showAndClose('ios');
  expect(onHidden).not.toHaveBeenCalled();
  screen.UNSAFE_getByType(Modal).props.onDismiss();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('calls onHidden on Android, which reports no dismissal', async () => {
  expect(await showAndClose('android')).toHaveBeenCalledTimes(1);
});
