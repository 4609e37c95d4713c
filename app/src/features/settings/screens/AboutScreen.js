import Constants from 'expo-constants';
import { router, useLocalSearchParams } from 'expo-router';
import { Card } from '../../../shared/components/Card';
import { Header } from '../../../shared/components/Header';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { Segmented } from '../../../shared/components/Segmented';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { Mascot } from '../../../shared/mascot/Mascot';
import { ABOUT_PAGES } from '../aboutPages';

/** Credits, privacy and terms. A link picks one with `?page=`. */
export function AboutScreen() {
  const params = useLocalSearchParams();
  const isLargeText = useLargeText();
  const shown = ABOUT_PAGES.find(({ value }) => value === params.page) ?? ABOUT_PAGES[0];

  return (
    <Screen
      header={
        <Header
          caption={`Version ${Constants.expoConfig.version}`}
          title="About Fole"
          leave="back"
          fallback="/settings"
        />
      }
    >
      <Row gap={12}>
        {!isLargeText && <Mascot size={96} mood="greeting" />}
        <Text style={{ flex: 1 }}>
          <Text variant="strong" lang="sq">
            Fole
          </Text>{' '}
          means “nest”, and has{' '}
          <Text variant="strong" lang="sq">
            fol!
          </Text>
          , “speak!”, inside it.
        </Text>
      </Row>
      <Segmented
        label="Page"
        options={ABOUT_PAGES}
        value={shown.value}
        onChange={(page) => router.setParams({ page })}
      />
      <Card gap="md">
        {shown.sections.map(([heading, text]) => (
          <Stack key={heading} gap="xs">
            <Text variant="subheading" level={2}>
              {heading}
            </Text>
            <Text>{text}</Text>
          </Stack>
        ))}
      </Card>
    </Screen>
  );
}
