import { StackScreen } from '@/components/shell/AppScreen';
import { APP } from '@/constants/app';
import { ABOUT } from '@/constants/settings';
import { useApp } from '@/hooks/useApp';
import { Card } from '@/src/ui/Card';
import { Column } from '@/src/ui/layout';
import { SectionHeader } from '@/src/ui/SectionHeader';
import { Text } from '@/src/ui/Text';

export default function AboutScreen() {
  const { reference, services } = useApp();
  const sections = {
    [ABOUT.sourceHeading]: reference.sets.map(({ edition }) => ABOUT.source(edition)),
    [ABOUT.limitsHeading]: ABOUT.limits,
  };
  return (
    <StackScreen title={ABOUT.title} parentHref="/settings">
      <Column gap="xs">
        <Text variant="heading">{APP.name}</Text>
        <Text variant="caption" color="muted">
          {ABOUT.version(services.device.appVersion)}
        </Text>
        <Text>{ABOUT.summary}</Text>
      </Column>
      {Object.entries(sections).map(([title, paragraphs]) => (
        <Column key={title}>
          <SectionHeader title={title} />
          <Card>
            <Column gap="md">
              {paragraphs.map((paragraph) => (
                <Text key={paragraph}>{paragraph}</Text>
              ))}
            </Column>
          </Card>
        </Column>
      ))}
    </StackScreen>
  );
}
