import {setImmediate as flushPromises} from 'node:timers/promises';
import type Resizer from '@bam.tech/react-native-image-resizer';
import {createImageResizer} from '../../../adapters/image-resizer';

function createFakeResizer() {
  const state = {activeCount: 0, maxActiveCount: 0};
  const library: typeof Resizer = {
    async createResizedImage(...parameters) {
      const [uri, width, height, format, quality, , , keepMeta, options] =
        parameters;
      state.maxActiveCount = Math.max(
        state.maxActiveCount,
        ++state.activeCount,
      );
      await flushPromises();
      state.activeCount -= 1;
      if (uri === 'corrupt') {
        throw new Error('Unable to load source image from path');
      }
      const maxScale = options?.onlyScaleDown ? 1 : Infinity;
      const scale = Math.min(width / 4000, height / 3000, maxScale);
      const name = `${quality}${keepMeta ? '-with-metadata' : ''}.${format}`;
      return {
        name,
        path: `/cache/${name}`,
        uri: `file:///cache/${name}`,
        size: 1,
        width: 4000 * scale,
        height: 3000 * scale,
      };
    },
  };
  return {state, resizer: createImageResizer(library)};
}

test.each([
  [2048, 2048, 1536],
  [8000, 4000, 3000],
])(
  'a limit of %d px gives a %d × %d JPEG without metadata',
  async (maxDimensionPx, width, height) => {
    const {resizer} = createFakeResizer();
    expect(
      await resizer.resizeImage('photo', {maxDimensionPx, quality: 85}),
    ).toEqual({uri: 'file:///cache/85.JPEG', width, height});
  },
);

test('decodes one photo at a time, and continues after a failure', async () => {
  const {resizer, state} = createFakeResizer();
  const results = await Promise.allSettled(
    ['first', 'corrupt', 'third'].map(uri =>
      resizer.resizeImage(uri, {maxDimensionPx: 400, quality: 75}),
    ),
  );
  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(state.maxActiveCount).toBe(1);
});
