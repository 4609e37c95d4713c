import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressAndroidBack } from '../../../../testing/pressAndroidBack';
import { renderApp } from '../../../../testing/renderApp';
import { ProfileScreen } from './ProfileScreen';
import { SchoolScreen } from './SchoolScreen';

const mockGoBack = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
    return <View {...props} />;
  }
  return { WebView };
});

const services = { bookingUrl: 'https://school.example/book' };
const webView = () => screen.queryByLabelText('Book a 1:1 lesson');
const open = (page) =>
  renderApp(<SchoolScreen />, { services, route: 'school', url: `/school?page=${page}` });

test('Profile links to the school’s pages whose addresses are set', () => {
  const app = renderApp(<ProfileScreen />, { services });
  expect(screen.queryByText('Lessons website')).toBeNull();

  fireEvent.press(screen.getByRole('link', { name: /Book a 1:1 lesson/ }));
  expect(app.getPathnameWithParams()).toBe('/school?page=booking');
});

test.each([
  ['error', {}, 'You are offline'],
  ['httpError', { statusCode: 503 }, 'That did not load'],
])('after an %s the page says so, and can be tried again', (event, nativeEvent, title) => {
  open('booking');
  fireEvent(webView(), event, { nativeEvent });
  expect(screen.getByText(title)).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(webView().props.source).toEqual({ uri: services.bookingUrl });
});

if (Platform.OS === 'android') {
  test('Back goes through the site’s history before it closes the screen', () => {
    open('booking');
    fireEvent(webView(), 'navigationStateChange', { canGoBack: true });
    pressAndroidBack();
    expect(mockGoBack).toHaveBeenCalledTimes(1);

    fireEvent(webView(), 'navigationStateChange', { canGoBack: false });
    pressAndroidBack();
    expect(mockGoBack).toHaveBeenCalledTimes(1);
  });
}

test('a link cannot put another site in the app', () => {
  open('https://elsewhere.example');
  expect(screen.getByText('There is no such page')).toBeVisible();
});
