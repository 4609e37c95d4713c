import { dayRecord } from '@fole/core';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { selectDayProgress, useToday } from '../../../shared/store';
import { makeStyles } from '../../../shared/theme';
import { WEEKDAYS } from '../../../shared/weekdays';
import { dateName } from '../calendar';

const SIDE = 34;
const kept = (day) => Boolean(day?.met || day?.frozen);

function Day({ day, isToday, joinsLeft, joinsRight }) {
  const styles = useStyles();
  const notes = [
    dateName(day.date),
    isToday && 'today',
    day.met && 'goal met',
    day.frozen && 'frozen',
  ];

  return (
    <View accessible role="img" aria-label={notes.filter(Boolean).join(', ')} style={styles.cell}>
      {joinsLeft && <View style={[styles.band, styles.left]} />}
      {joinsRight && <View style={[styles.band, styles.right]} />}
      <View
        style={[
          styles.disc,
          day.met && styles.met,
          day.frozen && styles.frozen,
          isToday && styles.today,
        ]}
      >
        {day.frozen ? (
          <Icon name="snow" size={18} color="frost" />
        ) : (
          <Text
            variant={day.met ? 'label' : 'small'}
            color={day.met ? 'onGold' : 'quiet'}
            maxFontSizeMultiplier={1.4}
          >
            {Number(day.date.slice(8))}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Rows of seven dates under the days' initials. A band joins the days of one streak. */
export function Weeks({ weeks }) {
  const styles = useStyles();
  const today = useToday();
  const progress = useSelector(selectDayProgress);
  const rows = weeks.map((dates) => dates.map((date) => date && dayRecord(progress, date)));

  return (
    <Stack gap={6}>
      <Row gap={0} aria-hidden>
        {WEEKDAYS.map((name) => (
          <Text
            key={name}
            variant="small"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {name[0]}
          </Text>
        ))}
      </Row>
      {rows.map((days, row) => (
        <Row key={row} gap={0}>
          {days.map((day, index) =>
            day ? (
              <Day
                key={index}
                day={day}
                isToday={day.date === today}
                joinsLeft={kept(day) && kept(days[index - 1])}
                joinsRight={kept(day) && kept(days[index + 1])}
              />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center' },
  band: { position: 'absolute', height: SIDE, backgroundColor: colors.streakSpark },
  left: { left: -1, right: '50%' },
  right: { left: '50%', right: 0 },
  disc: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIDE / 2,
  },
  met: { backgroundColor: colors.gold },
  frozen: { backgroundColor: colors.frostTint },
  today: { borderWidth: 2, borderColor: colors.heading },
}));
