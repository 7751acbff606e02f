export interface SystemAppearance {
  /** Sets the theme of what the system draws for the app, such as the share sheet and its bars. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}
