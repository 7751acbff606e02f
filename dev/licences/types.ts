export interface PackageNotice {
  name: string;
  /** The SPDX expression that the package declares, if any. */
  licenceId?: string;
  texts: string[];
}
