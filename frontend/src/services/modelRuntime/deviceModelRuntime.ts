import { loadTensorflowModel } from 'react-native-fast-tflite';

import { downloadModelAsset } from './downloadModelAsset';
import type { ModelRuntime } from './ModelRuntime';

export const deviceModelRuntime: ModelRuntime = {
  async loadModel(name) {
    // Android release builds cannot load a model by its asset id, so it is loaded from a file.
    const model = await loadTensorflowModel({ url: await downloadModelAsset(name) }, []);
    return {
      async run(input) {
        // The native side copies the whole buffer, and silently skips one whose size differs from the tensor's.
        const [output] = await model.run([input.slice().buffer]);
        if (output === undefined) throw new Error(`Model name=${name} returned no output tensor`);
        // The native side reuses its output buffer in the next run.
        return new Float32Array(output).slice();
      },
    };
  },
};
