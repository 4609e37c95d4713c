/** @jest-environment jsdom */
/* global document */
import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { useWebPage } from './useWebPage.web';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const screenRef = { current: null };
const renderPage = () => renderHook(() => useWebPage(screenRef));

beforeEach(() => {
  document.body.innerHTML = '<main><h1>Settings</h1><input /><button>About</button></main>';
  screenRef.current = document.querySelector('main');
  useIsFocused.mockReturnValue(true);
});

test('the heading becomes the document title', () => {
  renderPage();
  expect(document.title).toBe('Settings · Fole');
});

test('the heading takes the focus', () => {
  renderPage();
  expect(document.activeElement.tagName).toBe('H1');
});

test('a focused field keeps the focus', () => {
  document.querySelector('input').focus();
  renderPage();
  expect(document.activeElement.tagName).toBe('INPUT');
});

test('navigating back restores the focus', () => {
  const button = document.querySelector('button');
  const { rerender } = renderPage();
  button.focus();

  useIsFocused.mockReturnValue(false);
  rerender();
  button.blur();
  useIsFocused.mockReturnValue(true);
  rerender();

  expect(document.activeElement).toBe(button);
});
