import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { useAccess } from '../../../shared/billing/useAccess';
import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Header } from '../../../shared/components/Header';
import { IconButton } from '../../../shared/components/IconButton';
import { IconDisc } from '../../../shared/components/IconDisc';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { Mascot } from '../../../shared/mascot/Mascot';
import { BalanceChip } from '../../../shared/shop/BalanceChip';
import { selectStreak, selectUser } from '../../../shared/store';
import { AccountRows } from '../components/AccountRows';
import { AccountWarning } from '../components/AccountWarning';
import { Figures } from '../components/Figures';
import { Wardrobe } from '../components/Wardrobe';
import { WeekChart } from '../components/WeekChart';
import { useSchoolPages } from '../hooks/useSchoolPages';
import { openSchoolPage } from '../services/openSchoolPage';

const goTo = (route) => () => router.push(route);

export function ProfileScreen() {
  const user = useSelector(selectUser);
  const { current } = useSelector(selectStreak);
  const access = useAccess();
  const schoolPages = useSchoolPages();

  return (
    <Screen>
      <Header
        caption="Your nest"
        title="Profile"
        right={
          <IconButton
            once
            icon="settings-outline"
            label="Settings"
            variant="tint"
            onPress={goTo('/settings')}
          />
        }
      />
      <AccountWarning />
      <Card gap="xs" style={{ alignItems: 'center' }}>
        <IconDisc size={176} tone="halo">
          <Mascot size={160} />
        </IconDisc>
        {user?.displayName ? (
          <Text variant="heading" align="center" style={{ maxWidth: '100%' }}>
            {user.displayName}
          </Text>
        ) : null}
        <Row wrap justify="center">
          <Chip
            icon="flame"
            iconColor={current > 0 ? 'flame' : 'quiet'}
            label={`${current}-day streak`}
            onPress={goTo('/streak')}
          />
          <BalanceChip onPress={goTo('/shop')} />
        </Row>
        <Text variant="small" align="center">
          {user ? `Signed in · ${access.title}` : 'Guest · saved on this device'}
        </Text>
      </Card>
      <Figures />
      <Wardrobe />
      <WeekChart />
      <AccountRows />
      {schoolPages.length > 0 && (
        <ListGroup title="The school">
          {schoolPages.map((page) => (
            <ListRow
              key={page.id}
              role="link"
              icon={page.icon}
              title={page.title}
              subtitle={page.subtitle}
              onPress={() => openSchoolPage(page)}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
