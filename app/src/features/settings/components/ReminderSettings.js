import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useServices } from '../../../shared/services';
import { useReminderSwitch } from '../hooks/useReminderSwitch';
import { useSetting } from '../hooks/useSetting';
import { TimeField } from './TimeField';

function ReminderRows({ reminders }) {
  const { on, blocked, turn } = useReminderSwitch(reminders);
  const time = useSetting('reminderTime');

  return (
    <ListGroup title="Reminder">
      <SwitchRow
        icon={blocked ? 'notifications-off' : 'notifications'}
        title="Daily reminder"
        subtitle={
          blocked
            ? 'Notifications are off: enable in system settings'
            : 'Skipped once your goal is met'
        }
        danger={blocked}
        value={on}
        onChange={turn}
      />
      {blocked && reminders.openSettings && (
        <ListRow icon="open" title="Open system settings" onPress={reminders.openSettings} />
      )}
      {on && (
        <ListRow icon="time" title="Time" right={<TimeField label="Reminder time" {...time} />} />
      )}
    </ListGroup>
  );
}

export function ReminderSettings() {
  const { reminders } = useServices();
  if (reminders) return <ReminderRows reminders={reminders} />;
  return (
    <ListGroup title="Reminder">
      <ListRow
        icon="notifications"
        title="Daily reminder"
        subtitle="Reminders are set in the phone app."
      />
    </ListGroup>
  );
}
