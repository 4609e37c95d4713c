import { useLocalSearchParams } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../../shared/components/Header';
import { Screen } from '../../../shared/components/Screen';
import { StatusView } from '../../../shared/components/StatusView';
import { SchoolPage } from '../components/SchoolPage';
import { useSchoolPages } from '../hooks/useSchoolPages';

/** The route names a page, never an address, so a link cannot open another site in the app. */
export function SchoolScreen() {
  const { page: id = 'lessons' } = useLocalSearchParams();
  const page = useSchoolPages().find((each) => each.id === id);
  const { bottom } = useSafeAreaInsets();

  return (
    <Screen
      bare
      scroll={false}
      style={{ paddingBottom: bottom }}
      header={<Header title={page?.title ?? 'The school'} leave="close" fallback="/profile" />}
    >
      {page ? (
        <SchoolPage page={page} />
      ) : (
        <StatusView
          kind="empty"
          title="There is no such page"
          message="Close this to go back to your profile."
        />
      )}
    </Screen>
  );
}
