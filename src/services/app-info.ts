export type AppInfo = {
  version: string;
  /** The publisher's address, or `null` in a build without publisher settings. */
  contactEmail: string | null;
};
