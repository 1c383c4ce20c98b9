/** The system share sheet. Both methods also resolve when the user dismisses it. */
export interface Share {
  /** `message` must contain the URL: Android ignores a separate one. */
  shareLink(content: { message: string }): Promise<void>;
  shareImage(content: { jpegBytes: Uint8Array<ArrayBuffer> }): Promise<void>;
}
