import { loadTensorflowModel } from 'react-native-fast-tflite';

import { deviceModelRuntime } from './deviceModelRuntime';

jest.mock('@assets/models/locator.tflite', () => 1);
jest.mock('@assets/models/refiner.tflite', () => 2);
jest.mock('@assets/models/outliner.tflite', () => 3);
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${assetId}.tflite` }),
    }),
  },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));

/** An identity model that, like the native one, ignores an input of the wrong size and reuses its output. */
function createNativeModel() {
  const tensor = new Float32Array(2);
  return {
    async run([input]) {
      if (input.byteLength === tensor.length) tensor.set(new Uint8Array(input));
      return [tensor.buffer];
    },
  };
}

beforeEach(() => loadTensorflowModel.mockResolvedValue(createNativeModel()));

it('loads a model from its local file, on the CPU', async () => {
  await deviceModelRuntime.loadModel('refiner');

  expect(loadTensorflowModel).toHaveBeenLastCalledWith({ url: 'file:///cache/2.tflite' }, []);
});

it('keeps an output intact after the next run', async () => {
  const model = await deviceModelRuntime.loadModel('locator');

  const output = await model.run(Uint8Array.of(1, 2));
  await model.run(Uint8Array.of(3, 4));

  expect([...output]).toEqual([1, 2]);
});

it('passes only the bytes of an input that is a view on a larger buffer', async () => {
  const model = await deviceModelRuntime.loadModel('locator');

  const output = await model.run(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

  expect([...output]).toEqual([2, 3]);
});

it('rejects when the native model cannot be created', async () => {
  loadTensorflowModel.mockRejectedValue(new Error('Failed to create TFLite model'));

  await expect(deviceModelRuntime.loadModel('locator')).rejects.toThrow('Failed to create TFLite model');
});
