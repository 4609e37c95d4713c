import { LinearGradient } from 'expo-linear-gradient';
import { useLocalSearchParams } from 'expo-router';
import { useSelector } from 'react-redux';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useKeys } from '../../../shared/hooks/useKeys';
import { useLeave } from '../../../shared/hooks/useLeave';
import { BalanceChip } from '../../../shared/shop/BalanceChip';
import { FreezeCard } from '../../../shared/shop/FreezeCard';
import { selectStreak, useToday } from '../../../shared/store';
import { useTheme } from '../../../shared/theme';
import { datesOfWeek } from '../calendar';
import { GoalCard } from '../components/GoalCard';
import { MilestoneCard } from '../components/MilestoneCard';
import { MonthCard } from '../components/MonthCard';
import { StreakHero } from '../components/StreakHero';
import { Weeks } from '../components/Weeks';
import { getCelebrationTitle, milestoneOf } from '../milestones';

function Celebration({ streak, backdrop }) {
  const today = useToday();
  const leave = useLeave('/path');
  useKeys({ Enter: leave, Escape: leave });

  return (
    <Screen
      centered
      backdrop={backdrop}
      footer={<Button title="Vazhdo" subtitle="Continue" lang="sq" onPress={leave} />}
    >
      <Text variant="title" level={1} align="center">
        {getCelebrationTitle(streak)}
      </Text>
      <StreakHero streak={streak} mood="right" />
      <Card padding={12}>
        <Weeks weeks={[datesOfWeek(today)]} />
      </Card>
    </Screen>
  );
}

/** The streak and its calendar. With `?grew=1` it celebrates the day just added. */
export function StreakScreen() {
  const { colors } = useTheme();
  const { grew } = useLocalSearchParams();
  const { current, longest } = useSelector(selectStreak);
  const backdrop = (
    <LinearGradient
      colors={[colors[milestoneOf(current).glow], colors.page]}
      locations={[0.1, 0.8]}
      style={{ flex: 1 }}
    />
  );

  if (grew && current > 0) return <Celebration streak={current} backdrop={backdrop} />;
  return (
    <Screen
      backdrop={backdrop}
      header={<Header title="Streak" leave="back" fallback="/profile" right={<BalanceChip />} />}
    >
      <StreakHero streak={current} />
      <GoalCard />
      <MonthCard />
      <FreezeCard />
      <MilestoneCard streak={current} longest={longest} />
    </Screen>
  );
}
