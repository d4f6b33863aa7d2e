export interface Sharing {
  /** Opens the system share sheet. Resolves when it closes, also on cancel: the platforms do not report the outcome. */
  shareFile(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
}
