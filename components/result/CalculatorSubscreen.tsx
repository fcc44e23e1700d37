import type { ComponentProps } from 'react';
import { goBack } from '@/hooks/navigation';
import { TabScreen } from '../shell/AppScreen';
import { EditionLabel } from '../shell/EditionLabel';

export function CalculatorSubscreen(props: ComponentProps<typeof TabScreen>) {
  return <TabScreen headerRight={<EditionLabel />} onBack={() => goBack('/')} {...props} />;
}
