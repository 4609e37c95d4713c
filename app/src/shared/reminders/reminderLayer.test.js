import { reminderLayer } from './reminderLayer';

function setUp() {
  const laid = [];
  const reminders = {
    hasPermission: async () => true,
    schedule: async (time) => laid.push(time),
    cancel: jest.fn(async () => laid.splice(0)),
  };
  return { laid, reminders, lay: reminderLayer(reminders, () => [1, 2]) };
}

test('layings that overlap leave one set of reminders', async () => {
  const { laid, lay } = setUp();
  await Promise.all([lay(), lay(), lay()]);
  expect(laid).toEqual([1, 2]);
});

test('a failed laying does not stop the next', async () => {
  const { laid, reminders, lay } = setUp();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  reminders.cancel.mockRejectedValueOnce(new Error('Busy'));

  await Promise.all([lay(), lay()]);
  expect(laid).toEqual([1, 2]);
});
