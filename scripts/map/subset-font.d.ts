// The package has no types, and @types/subset-font lacks these options.
declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string,
    options: { keepFeatures: string[]; noHinting: boolean },
  ): Promise<Buffer>;
}
