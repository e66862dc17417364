export const apiUrl = import.meta.env.VITE_API_URL;
export const courtSiteUrl = import.meta.env.VITE_COURT_SITE_URL ?? 'https://acis.eoir.justice.gov';
export const courtApiUrl = import.meta.env.VITE_COURT_API_URL ?? 'https://eoir-ws.eoir.justice.gov';
