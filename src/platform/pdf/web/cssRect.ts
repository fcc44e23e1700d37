import type { Rect } from './geometry';

/** `--point` is the size of a PDF point at the current zoom. */
export const toCssLength = (points: number) => `calc(${points} * var(--point))`;

export const toCssRect = ({ x, y, width, height }: Rect) =>
  ({
    position: 'absolute',
    left: toCssLength(x),
    top: toCssLength(y),
    width: toCssLength(width),
    height: toCssLength(height),
  }) as const;
