/** The server's pages are forms and text, with no script. */
export const CONTENT_POLICY = {
  'default-src': "'none'",
  'style-src': "'unsafe-inline'",
  'img-src': 'data:',
  'form-action': "'self'",
  'frame-ancestors': "'none'",
  'base-uri': "'none'",
};
