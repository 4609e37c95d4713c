import { ListRow } from '../../../shared/components/ListRow';
import { Segmented } from '../../../shared/components/Segmented';
import { Stack } from '../../../shared/components/Stack';

/** A setting's name over its few choices. */
export function ChoiceRow({ options, value, onChange, ...row }) {
  return (
    <Stack gap={0} style={{ paddingBottom: 12 }}>
      <ListRow {...row} />
      <Segmented label={row.title} options={options} value={value} onChange={onChange} />
    </Stack>
  );
}
