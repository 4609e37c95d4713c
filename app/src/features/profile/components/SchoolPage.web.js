import { StatusView } from '../../../shared/components/StatusView';
import { openSchoolPage } from '../services/openSchoolPage';

/** A browser shows the school's website in a tab of its own. */
export function SchoolPage({ page }) {
  return (
    <StatusView
      kind="empty"
      icon={page.icon}
      title={page.subtitle}
      action={{ title: 'Open in a new tab', onPress: () => openSchoolPage(page) }}
    />
  );
}
