import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

/** Helmet's default headers, with a policy that allows only same-origin scripts and requests. */
export const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      // The animation player compiles WebAssembly, which it fetches from a blob URL.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      connectSrc: [SELF, 'blob:'],
      // React Native for Web and the font loader inject style sheets at runtime.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:'],
      // Audio clips sliced from a shard, and microphone recordings.
      mediaSrc: ['blob:'],
      fontSrc: [SELF],
      workerSrc: [SELF],
      manifestSrc: [SELF],
      baseUri: [NONE],
      formAction: [NONE],
      frameAncestors: [NONE],
    },
  },
});
