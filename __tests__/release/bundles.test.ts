import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runExpo } from './commands';

const OUTPUT_DIR = 'dist/release-check';

type Metadata = { fileMetadata: Record<'android' | 'ios', { bundle: string }> };

function readOutput<T>(file: string): T {
  return JSON.parse(readFileSync(path.join(ROOT, OUTPUT_DIR, file), 'utf8'));
}

beforeAll(() =>
  runExpo([
    'export',
    ...['--platform', 'android', '--platform', 'ios'],
    ...['--output-dir', OUTPUT_DIR, '--source-maps', '--dump-assetmap'],
    // Hermes ships no compiler for Linux on Arm, and the bytecode holds the same files.
    '--no-bytecode',
  ]),
);

describe.each(['android', 'ios'] as const)('the production %s bundle', (platform) => {
  let sources: string[];

  beforeAll(() => {
    const { bundle } = readOutput<Metadata>('metadata.json').fileMetadata[platform];
    ({ sources } = readOutput<{ sources: string[] }>(`${bundle}.map`));
  });

  it('buys from the real store', () => {
    expect(sources).toContain('/src/services/storeBilling.ts');
    expect(sources).toContain('/modules/store-billing/index.ts');
  });

  it('holds no stand-in, sample or test', () => {
    expect(sources.filter((file) => /^\/(dev|bench|flows|__tests__)\//.test(file))).toEqual([]);
  });
});

it('ships one icon font beside the two text fonts', () => {
  const assets = readOutput<Record<string, { name: string; type: string }>>('assetmap.json');
  const fonts = Object.values(assets).filter(({ type }) => type === 'ttf' || type === 'otf');
  expect(fonts.map(({ name }) => name).sort()).toEqual([
    'Ionicons',
    'Pretendard-Bold',
    'Pretendard-Regular',
  ]);
});
