import helmet from 'helmet';

/** Returns the middleware that sets the security and caching headers of an HTML page. */
export function createPageHeaders(config) {
  // Media URLs are absolute, and a page can be reached by a host name other than that of `publicUrl`.
  const getPublicOrigin = () => new URL(config.publicUrl).origin;
  return [
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        connectSrc: ["'self'"],
        fontSrc: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        imgSrc: ["'self'", getPublicOrigin],
        mediaSrc: ["'self'", getPublicOrigin, 'blob:'],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'"],
      },
    }),
    helmet.referrerPolicy({policy: 'no-referrer'}),
    (_request, response, next) => {
      response.set({
        'Cache-Control': 'no-store',
        'Permissions-Policy': 'camera=(self), microphone=(self), geolocation=()',
        'X-Robots-Tag': 'noindex, nofollow',
      });
      next();
    },
  ];
}
