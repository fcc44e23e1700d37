import { authorityName } from '@/constants/answers';
import { useDataSet } from '@/hooks/useSettings';
import { Text } from '@/src/ui/Text';

export function EditionLabel() {
  const { edition } = useDataSet();
  return (
    <Text variant="headerNote" color="muted" align="right">
      {`${authorityName(edition)}\n${edition.season}`}
    </Text>
  );
}
