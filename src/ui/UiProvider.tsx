import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { ControlLabelsContext, type ControlLabels } from './controlLabels';
import { GestureRoot } from './GestureRoot';
import { IconProvider } from './Icon';
import { ThemeContext, type Theme } from './theme';
import { COLORS } from './tokens';
import { useTextScale } from './useTextScale';

export function UiProvider({ labels, children }: PropsWithChildren<{ labels: ControlLabels }>) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { textScale, manualTextScale } = useTextScale();
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: COLORS[scheme], textScale, manualTextScale }),
    [scheme, textScale, manualTextScale],
  );
  return (
    <ThemeContext value={theme}>
      <ControlLabelsContext value={labels}>
        <IconProvider>
          <GestureRoot>{children}</GestureRoot>
        </IconProvider>
      </ControlLabelsContext>
    </ThemeContext>
  );
}
