import type { FastifyInstance } from 'fastify';

/** For the app and the server's own pages: nothing inline runs, and nothing is loaded from anywhere else. */
const PAGE_POLICY = [
  `default-src 'none'`,
  // The barcode scanner is WebAssembly.
  `script-src 'self' 'wasm-unsafe-eval'`,
  // React Native for Web writes its styles at run time.
  `style-src 'self' 'unsafe-inline'`,
  `img-src 'self' data: blob:`,
  `connect-src 'self'`,
  `manifest-src 'self'`,
  `worker-src 'self'`,
  `base-uri 'none'`,
  `form-action 'self'`,
  `frame-ancestors 'none'`,
].join('; ');

const ALWAYS = { 'x-content-type-options': 'nosniff' };

const PAGE = {
  ...ALWAYS,
  'content-security-policy': PAGE_POLICY,
  // Shared passes and e-mailed links carry their secret in the address.
  'referrer-policy': 'no-referrer',
  'x-frame-options': 'DENY',
  'cross-origin-opener-policy': 'same-origin-allow-popups',
  'permissions-policy': 'camera=(self), microphone=(), geolocation=()',
};

const DATA = {
  ...ALWAYS,
  'content-security-policy': `default-src 'none'; frame-ancestors 'none'`,
  'cache-control': 'no-store',
};

/** Two fixed sets, since the trips read cannot afford to compute any. Pages live outside `/v1`. A route may override a header. */
export function sendSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
  const https = publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' };
  const [data, page] = [
    { ...DATA, ...https },
    { ...PAGE, ...https },
  ];
  app.addHook('onRequest', (request, reply, done) => {
    const route = request.routeOptions.url ?? '';
    reply.headers(route.startsWith('/v1/') ? data : page).header('x-request-id', request.id);
    done();
  });
}
