/** Appends an alpha channel to a six-digit `hexColor`. `opacity` runs from 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alphaChannel = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alphaChannel.padStart(2, '0')}`;
}
