import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { fonts } from '../../../shared/theme';

/** Shows an English `rule`, in which text between asterisks is Albanian. */
export function RuleNotice({ rule }) {
  return (
    <Notice icon="bulb">
      {rule.split('*').map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} lang="sq" color="action" style={{ fontFamily: fonts.bold }}>
            {segment}
          </Text>
        ),
      )}
    </Notice>
  );
}
