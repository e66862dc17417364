interface ImportMetaEnv {
  readonly VITE_API_URL: string;
  readonly VITE_COURT_SITE_URL?: string;
  readonly VITE_COURT_API_URL?: string;
  readonly VITE_REVENUECAT_APPLE_KEY?: string;
  readonly VITE_REVENUECAT_GOOGLE_KEY?: string;
}
