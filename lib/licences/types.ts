/** A library, font or icon set that ships in the app. */
export interface LicensedPackage {
  name: string;
  /** The SPDX expression that the package declares, if any. */
  licenceId?: string;
  /** Indexes into `LicenceCatalogue.texts`. */
  textIndexes: number[];
}

export interface LicenceCatalogue {
  packages: LicensedPackage[];
  /** Each distinct licence text once. A blank line separates paragraphs. */
  texts: string[];
}
