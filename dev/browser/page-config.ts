export interface SampleLogin {
  username: string;
  password: string;
  displayName: string;
  description: string;
}

export interface SampleLabel {
  plate: string;
  qrCode: string;
  description: string;
}

export interface PageConfig {
  /** The API server's own address, which the push relay listens on. */
  serverUrl: string;
  fleetId: string;
  apiKey: string;
  logins: SampleLogin[];
  labels: SampleLabel[];
}

declare global {
  interface Window {
    /** Set before any module runs, by the dev server or by the Playwright fixtures. */
    pageConfig: PageConfig;
  }
}
