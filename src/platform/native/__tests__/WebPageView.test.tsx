import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { WebPageView } from '../WebPageView';
import './fakeFileSystem';

const mockPostMessage = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View {...props} />;
    },
  };
});

function renderPage() {
  const props = { ref: createRef(), onMessage: jest.fn(), onTerminated: jest.fn() };
  render(<WebPageView {...props} assetPath="map/index.html" accessibilityLabel="Map" />);
  return { ...props, webView: screen.getByLabelText('Map') };
}

it.each([
  ['ios', 'file:///My%20Apps/Uferbuch.app/bundled/map/'],
  ['android', 'file:///android_asset/bundled/map/'],
])('loads the page with access to its directory on %s', (platform, directoryUri) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(renderPage().webView.props).toMatchObject({
    source: { uri: `${directoryUri}index.html` },
    allowingReadAccessToURL: directoryUri,
  });
});

it('keeps the text size of the page independent of the system font scale', () => {
  expect(renderPage().webView.props.textZoom).toBe(100);
});

it('posts a message to the page', () => {
  renderPage().ref.current.postMessage('pins');
  expect(mockPostMessage).toHaveBeenCalledWith('pins');
});

it('passes on a message from the page', () => {
  const { webView, onMessage } = renderPage();
  fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } });
  expect(onMessage).toHaveBeenCalledWith('ready');
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])('reports %s', eventName => {
  const { webView, onTerminated } = renderPage();
  fireEvent(webView, eventName, { nativeEvent: {} });
  expect(onTerminated).toHaveBeenCalledTimes(1);
});
