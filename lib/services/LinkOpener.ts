/** Each call rejects if the device cannot open its target. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openInAppBrowser(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
