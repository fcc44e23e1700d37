import type { Light } from '@/src/domain/clock/status';
import type { IconName } from '@/src/ui/Icon';
import type { ColorName } from '@/src/ui/tokens';

/** Each light has its own icon, so that status does not depend on color alone. */
export const LIGHT_APPEARANCE: Record<
  Light,
  { color: ColorName; tint: ColorName; icon: IconName }
> = {
  green: { color: 'green', tint: 'greenTint', icon: 'check' },
  amber: { color: 'amber', tint: 'amberTint', icon: 'warning' },
  red: { color: 'red', tint: 'redTint', icon: 'stop' },
  grey: { color: 'text', tint: 'well', icon: 'shieldOff' },
};
