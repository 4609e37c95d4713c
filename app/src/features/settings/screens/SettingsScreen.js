import { DAILY_GOALS } from '@fole/core';
import { router } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import { RestoreRow } from '../../../shared/billing/RestoreRow';
import { Header } from '../../../shared/components/Header';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { appIcon } from '../../../shared/mascot/appIcons';
import { selectGoal, selectUser, setDailyGoal } from '../../../shared/store';
import { AppIconPicture } from '../components/AppIconPicture';
import { ChoiceRow } from '../components/ChoiceRow';
import { CourseSettings } from '../components/CourseSettings';
import { ProgressFileSettings } from '../components/ProgressFileSettings';
import { ReminderSettings } from '../components/ReminderSettings';
import { VoiceSample } from '../components/VoiceSample';
import { useSetting } from '../hooks/useSetting';

const GOALS = DAILY_GOALS.map((xp) => ({ value: xp, label: `${xp} XP` }));

const SPEEDS = [
  { value: 1, label: 'Normal' },
  { value: 1.25, label: 'Fast' },
  { value: 1.5, label: 'Faster' },
];

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const LinkRow = ({ to, ...row }) => <ListRow {...row} onPress={() => router.push(to)} />;

export function SettingsScreen() {
  const dispatch = useDispatch();
  const { goal } = useSelector(selectGoal);
  const user = useSelector(selectUser);
  const relaxedMode = useSetting('relaxedMode');
  const voice = useSetting('voiceOn');
  const speed = useSetting('speed');
  const theme = useSetting('theme');
  const icon = appIcon(useSetting('iconId').value);

  return (
    <Screen gap="lg" header={<Header title="Settings" leave="back" fallback="/profile" />}>
      <ListGroup title="Learning">
        <ChoiceRow
          icon="flag"
          title="Daily goal"
          subtitle="A lesson gives 10 to 15 XP"
          options={GOALS}
          value={goal}
          onChange={(xp) => dispatch(setDailyGoal(xp))}
        />
        <SwitchRow
          icon="leaf"
          title="Relaxed mode"
          subtitle="Learn without hearts"
          {...relaxedMode}
        />
        <LinkRow
          icon="speedometer"
          title="Retake the level test"
          subtitle="Your stars stay"
          to="/level-test"
        />
      </ListGroup>

      <ReminderSettings />

      <ListGroup title="Voice">
        <SwitchRow
          icon="volume-high"
          title="Teacher’s voice"
          subtitle="Reads aloud in lessons"
          {...voice}
        />
        <ChoiceRow
          icon="play-forward"
          title="Speed"
          subtitle={`${speed.value}× at natural pitch`}
          right={<VoiceSample />}
          options={SPEEDS}
          {...speed}
        />
      </ListGroup>

      <ListGroup title="Look">
        <ChoiceRow icon="contrast" title="Theme" options={THEMES} {...theme} />
        <LinkRow
          left={<AppIconPicture icon={icon} size={36} />}
          title="App icon"
          value={icon.name}
          to="/app-icon"
        />
      </ListGroup>

      <ListGroup title="Account">
        {user ? (
          <LinkRow
            icon="person"
            title="Your account"
            subtitle="Sync, access, sign out and delete"
            to="/account"
          />
        ) : (
          <LinkRow
            icon="person"
            title="Sign in"
            subtitle="To sync, subscribe and add friends"
            to="/sign-in"
          />
        )}
        <RestoreRow />
        <LinkRow icon="school" title="I’m a student" to="/student" />
      </ListGroup>

      <CourseSettings />

      <ProgressFileSettings />

      <ListGroup>
        <LinkRow
          icon="information-circle"
          title="About Fole"
          subtitle="Credits, privacy and terms"
          to="/about"
        />
      </ListGroup>
    </Screen>
  );
}
