import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { AlertTriangle } from '@tamagui/lucide-icons/icons/AlertTriangle';
import { Bell } from '@tamagui/lucide-icons/icons/Bell';
import { BellOff } from '@tamagui/lucide-icons/icons/BellOff';
import { BookOpen } from '@tamagui/lucide-icons/icons/BookOpen';
import { Calculator } from '@tamagui/lucide-icons/icons/Calculator';
import { Check } from '@tamagui/lucide-icons/icons/Check';
import { ChevronDown } from '@tamagui/lucide-icons/icons/ChevronDown';
import { ChevronLeft } from '@tamagui/lucide-icons/icons/ChevronLeft';
import { ChevronRight } from '@tamagui/lucide-icons/icons/ChevronRight';
import { ChevronUp } from '@tamagui/lucide-icons/icons/ChevronUp';
import { ClipboardPaste } from '@tamagui/lucide-icons/icons/ClipboardPaste';
import { FileText } from '@tamagui/lucide-icons/icons/FileText';
import { History } from '@tamagui/lucide-icons/icons/History';
import { Info } from '@tamagui/lucide-icons/icons/Info';
import { Lock } from '@tamagui/lucide-icons/icons/Lock';
import { Minus } from '@tamagui/lucide-icons/icons/Minus';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { Search } from '@tamagui/lucide-icons/icons/Search';
import { Settings } from '@tamagui/lucide-icons/icons/Settings';
import { Share } from '@tamagui/lucide-icons/icons/Share';
import { ShieldOff } from '@tamagui/lucide-icons/icons/ShieldOff';
import { Timer } from '@tamagui/lucide-icons/icons/Timer';
import { Trash2 } from '@tamagui/lucide-icons/icons/Trash2';
import { X } from '@tamagui/lucide-icons/icons/X';
import { XOctagon } from '@tamagui/lucide-icons/icons/XOctagon';
import { ZoomIn } from '@tamagui/lucide-icons/icons/ZoomIn';
import { ZoomOut } from '@tamagui/lucide-icons/icons/ZoomOut';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

const ICONS = {
  bell: Bell,
  bellOff: BellOff,
  book: BookOpen,
  calculator: Calculator,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  close: X,
  file: FileText,
  history: History,
  info: Info,
  lock: Lock,
  minus: Minus,
  paste: ClipboardPaste,
  plus: Plus,
  search: Search,
  settings: Settings,
  share: Share,
  shieldOff: ShieldOff,
  stop: XOctagon,
  timer: Timer,
  trash: Trash2,
  warning: AlertTriangle,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control or adjacent text supplies the accessible name. */
export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

const TAMAGUI_CONFIG = createTamagui({
  tokens: { color: {}, radius: {}, zIndex: {}, size: { true: 0 }, space: { true: 0 } },
  themes: { icons: {} },
});

/** The icons throw without a Tamagui theme in context, even when given an explicit color. */
export function IconProvider({ children }: PropsWithChildren) {
  return (
    <TamaguiProvider config={TAMAGUI_CONFIG} defaultTheme="icons" disableInjectCSS>
      {children}
    </TamaguiProvider>
  );
}
