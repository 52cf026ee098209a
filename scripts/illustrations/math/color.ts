export interface Rgb {
  red: number;
  green: number;
  blue: number;
}

export function parseColor(hex: string): Rgb {
  const value = Number.parseInt(hex.slice(1), 16);
  return { red: value >> 16, green: (value >> 8) & 255, blue: value & 255 };
}

/** Mutates `target`, because the skin shader calls this several times per pixel. */
export function blendInto(target: Rgb, source: Rgb, opacity: number): void {
  target.red += (source.red - target.red) * opacity;
  target.green += (source.green - target.green) * opacity;
  target.blue += (source.blue - target.blue) * opacity;
}

export function mixColors(startHex: string, endHex: string, fraction: number): string {
  const color = parseColor(startHex);
  blendInto(color, parseColor(endHex), fraction);
  return `#${Buffer.from([color.red, color.green, color.blue]).toString('hex')}`;
}
