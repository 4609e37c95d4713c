import { useState } from 'react';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Grid } from '../../../shared/components/Grid';
import { Header } from '../../../shared/components/Header';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { APP_ICONS } from '../../../shared/mascot/appIcons';
import { AppIconPicture } from '../components/AppIconPicture';
import { useSetting } from '../hooks/useSetting';
import { applyAppIcon, ICON_NOTE } from '../services/appIcon';

export function AppIconScreen() {
  const saved = useSetting('iconId');
  const [chosen, setChosen] = useState(saved.value);
  const [refusal, setRefusal] = useState(null);
  const inUse = chosen === saved.value;

  async function apply() {
    const reason = await applyAppIcon(chosen);
    setRefusal(reason);
    if (!reason) saved.onChange(chosen);
  }

  return (
    <Screen
      header={<Header caption="Settings" title="App icon" leave="back" fallback="/settings" />}
      footer={
        <>
          {refusal && <Notice tone="danger">{refusal}</Notice>}
          <Button
            title={inUse ? 'This icon is in use' : 'Use this icon'}
            icon={inUse ? 'checkmark' : undefined}
            disabled={inUse}
            onPress={apply}
          />
        </>
      }
    >
      <Text>{ICON_NOTE}</Text>
      <Grid columns={3} gap="sm" role="radiogroup" aria-label="App icon">
        {APP_ICONS.map((icon) => (
          <Card
            key={icon.id}
            grow
            role="radio"
            padding={10}
            gap={6}
            selected={icon.id === chosen}
            onPress={() => setChosen(icon.id)}
            style={{ alignItems: 'center' }}
          >
            <AppIconPicture icon={icon} size={68} />
            <Text variant="small" color="text" align="center" maxFontSizeMultiplier={1.3}>
              {icon.name}
            </Text>
          </Card>
        ))}
      </Grid>
    </Screen>
  );
}
