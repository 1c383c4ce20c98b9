import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import { downloadModelAsset } from '@/services/modelRuntime/downloadModelAsset';
import type { ModelRuntime } from '@/services/modelRuntime/ModelRuntime';

import { compileLiteRtModel } from './compileLiteRtModel';

/** Runs the bundled TFLite files in the browser, with LiteRT.js. */
export const standInModelRuntime: ModelRuntime = {
  async loadModel(name) {
    await (getGlobalLiteRtPromise() ?? loadLiteRt('/wasm/'));
    return compileLiteRtModel(await downloadModelAsset(name));
  },
};
