import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { ReminderSettings } from '../src/features/settings/components/ReminderSettings';
import { ReminderKeeper } from '../src/shared/reminders/ReminderKeeper';
import { finishLesson, setDailyGoal } from '../src/shared/store';
import { renderApp } from '../testing/renderApp';
import { reminders } from './reminders';

const mockPhone = { scheduled: [], granted: false, answer: true };

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: mockPhone.granted }),
  requestPermissionsAsync: async () => ({ granted: (mockPhone.granted = mockPhone.answer) }),
  scheduleNotificationAsync: async (request) => mockPhone.scheduled.push(request),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.splice(0),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const inMay = (day, hour, minute = 0) => new Date(2027, 4, day, hour, minute).getTime();
const times = () => mockPhone.scheduled.map(({ trigger }) => trigger.date);
const toggle = () => screen.getByRole('switch', { name: /Daily reminder/ });

async function turnOn({ answer = true } = {}) {
  Object.assign(mockPhone, { granted: false, answer });
  AppState.addEventListener.mockClear();
  jest.useFakeTimers({ now: inMay(10, 9) });
  const ui = (
    <>
      <ReminderKeeper />
      <ReminderSettings />
    </>
  );
  const { store } = renderApp(ui, { services: { reminders } });
  await userEvent.press(toggle());
  return (...actions) => act(async () => actions.forEach((action) => store.dispatch(action)));
}

const reopen = () =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

async function pickTime(time) {
  const picked = [{}, new Date(time)];
  if (Platform.OS === 'ios') {
    return act(async () =>
      fireEvent(screen.getByLabelText('Reminder time'), 'valueChange', ...picked),
    );
  }
  DateTimePickerAndroid.open.mockImplementation((dialog) => dialog.onValueChange(...picked));
  return userEvent.press(screen.getByRole('button', { name: /Reminder time/ }));
}

test('turning it on lays 30 dated notifications, and turning it off removes them', async () => {
  await turnOn();
  expect(times()).toEqual(Array.from({ length: 30 }, (_, day) => inMay(10 + day, 19)));
  expect(mockPhone.scheduled[0].trigger).toMatchObject({
    type: 'date',
    channelId: 'daily-reminder',
  });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );

  await userEvent.press(toggle());
  expect(times()).toEqual([]);
});

test('a time from the phone’s picker replaces the old reminders', async () => {
  await turnOn();
  await pickTime(inMay(1, 8, 5));

  expect(times()).toHaveLength(30);
  expect(times()[0]).toBe(inMay(11, 8, 5));
});

test('meeting the goal drops today’s reminder and keeps tomorrow’s', async () => {
  const dispatch = await turnOn();
  await dispatch(
    setDailyGoal(10),
    finishLesson({ lessonId: 'first', mistakes: 0, bestCombo: 0, wordIds: [] }),
  );

  expect(times()[0]).toBe(inMay(11, 19));
});

test('opening the app weeks later lays another 30 days', async () => {
  await turnOn();
  jest.setSystemTime(inMay(30, 21));
  await reopen();

  expect(times()).toHaveLength(30);
  expect(times()[0]).toBe(inMay(31, 19));
});

test('a denied permission points to the system settings, and allowing it there is enough', async () => {
  await turnOn({ answer: false });
  expect(toggle()).not.toBeChecked();
  expect(screen.getByText(/enable in system settings/)).toBeVisible();
  expect(times()).toEqual([]);

  await userEvent.press(screen.getByRole('button', { name: /Open system settings/ }));
  expect(Linking.openSettings).toHaveBeenCalled();
  mockPhone.granted = true;
  await reopen();

  expect(toggle()).toBeChecked();
  expect(times()).toHaveLength(30);
});
