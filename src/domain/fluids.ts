import { parseDecimal, type Typed } from './decimal';

export const FLUID_TYPES = ['I', 'II', 'III', 'IV'] as const;
export type FluidType = (typeof FLUID_TYPES)[number];

export const DILUTIONS = ['100/0', '75/25', '50/50'] as const;
export type Dilution = (typeof DILUTIONS)[number];

export const SURFACES = ['aluminum', 'composite'] as const;
export type Surface = (typeof SURFACES)[number];

export const SPEED_CLASSES = ['low_speed', 'middle_speed', 'high_speed'] as const;
export type SpeedClass = (typeof SPEED_CLASSES)[number];

/** What splits a fluid's tables: the wing surface for Type I, the speed class for Type III. */
export const VARIANTS = [...SURFACES, ...SPEED_CLASSES] as const;
export type Variant = (typeof VARIANTS)[number];

export const isSurface = (variant: Variant): variant is Surface =>
  (SURFACES as readonly string[]).includes(variant);

/** What the tables need to know about the aircraft. */
export interface Aircraft {
  surface: Surface;
  speedClass: SpeedClass;
  rotationKt: number;
}

export const ROTATION_RANGE_KT = { min: 30, max: 250 };

export const parseRotation = (text: string): Typed<number> =>
  parseDecimal(text, ROTATION_RANGE_KT, Number);
