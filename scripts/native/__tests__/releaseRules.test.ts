import { checkSize, findDevelopmentSources } from '../releaseRules';

describe('findDevelopmentSources', () => {
  it.each(['dev/main.tsx', 'test/fakes/clock.ts', 'src/db/__tests__/rows.ts'])(
    'reports %s',
    file => {
      expect(findDevelopmentSources('/app', [`/app/${file}`])).toEqual([file]);
    },
  );

  it('ignores directories of the same name above the root and in packages', () => {
    const sources = ['/dev/app/src/App.tsx', '/dev/app/node_modules/library/dev/index.js'];
    expect(findDevelopmentSources('/dev/app', sources)).toEqual([]);
  });
});

describe('checkSize', () => {
  it('accepts a size at the limit', () => {
    expect(checkSize('Bytecode', 7_000_000, 7)).toBe('Bytecode: 7.00 MB (limit 7 MB)');
  });

  it('throws one byte above the limit', () => {
    expect(() => checkSize('Bytecode', 7_000_001, 7)).toThrow('exceeds the limit of 7 MB');
  });
});
