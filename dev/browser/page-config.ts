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
