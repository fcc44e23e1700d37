import { Icon } from './Icon';
import { Row } from './layout';
import { ScrollTarget, useSubmitCount } from './ScrollArea';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Renders nothing without a `message`. */
export function FieldError({ message = null }: { message: string | null | undefined }) {
  const submitCount = useSubmitCount();
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <ScrollTarget trigger={submitCount}>
      <Row>
        <Icon name="warning" color="red" size={18} />
        <Text role="alert" variant="captionStrong" color="red">
          {message}
        </Text>
      </Row>
    </ScrollTarget>
  );
}
