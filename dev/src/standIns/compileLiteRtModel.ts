import { loadAndCompile, Tensor } from '@litertjs/core';

import type { Model } from '@/services/modelRuntime/ModelRuntime';

/** Compiles a TFLite file, given by URL or content, for the CPU. LiteRT must be loaded first. */
export async function compileLiteRtModel(source: string | Uint8Array): Promise<Model> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const inputShape = model.getInputDetails()[0]?.shape;
  return {
    async run(input) {
      const inputTensor = new Tensor(new Uint8Array(input), inputShape);
      const [outputTensor] = await model.run(inputTensor).finally(() => inputTensor.delete());
      if (outputTensor === undefined) throw new Error('The model returned no output tensor');
      const output = new Float32Array(outputTensor.toTypedArray());
      outputTensor.delete();
      return output;
    },
  };
}
