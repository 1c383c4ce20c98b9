import type { PhotoErrorCode } from '@/services/imageDecoder/ImageDecoder';

export type DetectionErrorCode = PhotoErrorCode | 'model_unavailable';

export class DetectionError extends Error {
  readonly code: DetectionErrorCode;

  constructor(code: DetectionErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DetectionError';
    this.code = code;
  }
}
