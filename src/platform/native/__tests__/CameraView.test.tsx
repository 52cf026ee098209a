import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { CameraView } from '../CameraView';
import { addFile, CACHE_DIRECTORY, listPaths } from './fakeFileSystem';

const mockController = { device: { hasTorch: true }, setTorchMode: jest.fn() };
const mockPhotoOutput = { capturePhotoToFile: async () => ({ filePath: '/app/tmp/photo.jpeg' }) };

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-vision-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    usePhotoOutput: () => mockPhotoOutput,
    Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ controller: mockController }));
      return <View testID="camera" {...props} />;
    },
  };
});

function renderCamera({ hasTorch = true } = {}) {
  mockController.device.hasTorch = hasTorch;
  const props = { ref: createRef(), onReady: jest.fn(), onUnavailable: jest.fn() };
  render(<CameraView {...props} isActive isTorchOn />);
  return props;
}

const emitEvent = (name, ...data) => fireEvent(screen.getByTestId('camera'), name, ...data);

beforeEach(() => mockController.setTorchMode.mockReset().mockResolvedValue(undefined));

it('moves a captured photo into the cache', async () => {
  addFile('/app/tmp/photo.jpeg', 'image');
  const path = await renderCamera().ref.current.capturePhoto();
  expect(listPaths(CACHE_DIRECTORY)).toEqual([path]);
});

it('sets the torch only once the session has started', () => {
  renderCamera();
  expect(mockController.setTorchMode).not.toHaveBeenCalled();
  emitEvent('started');
  expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
});

it('reports a camera without a torch and never sets it', () => {
  const { onReady } = renderCamera({ hasTorch: false });
  emitEvent('started');
  expect(onReady).toHaveBeenCalledWith({ hasTorch: false });
  expect(mockController.setTorchMode).not.toHaveBeenCalled();
});

it('reports a missing camera as unavailable', () => {
  const { onUnavailable } = renderCamera();
  emitEvent('error', new Error('No CameraDevice exists at position "back"!'));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
