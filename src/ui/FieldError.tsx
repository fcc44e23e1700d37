import { Icon } from './Icon';
import { Row } from './layout';
import { ScrollTarget } from './ScrollArea';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Renders nothing without a `message`. */
export function FieldError({ message = null }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <ScrollTarget isError>
      <Row>
        <Icon name="warning" color="red" size={18} />
        <Text role="alert" variant="captionStrong" color="red">
          {message}
        </Text>
      </Row>
    </ScrollTarget>
  );
}
