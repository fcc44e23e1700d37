import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface HintProps {
  message: string;
  icon?: IconName;
  emphasized?: boolean;
  action?: TextButtonProps | null;
}

/** An unboxed line of secondary information. */
export function Hint({ message, icon = 'info', emphasized, action }: HintProps) {
  const color = emphasized ? 'text' : 'muted';
  return (
    <Row>
      <Icon name={icon} color={color} size={18} />
      <Column fill>
        <Text variant={emphasized ? 'captionStrong' : 'caption'} color={color}>
          {message}
        </Text>
      </Column>
      {action && <TextButton {...action} />}
    </Row>
  );
}
