import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";
const OWN_DATA = [SELF, 'blob:', 'data:'];

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The browser's database is SQLite as WebAssembly, and react-native-web writes its styles inline.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: OWN_DATA,
        connectSrc: OWN_DATA,
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [SELF],
      },
    },
    // The operator's other hosts are not this server's to decide for.
    strictTransportSecurity: { includeSubDomains: false },
  });
  // The web app's files set their own. Nothing else may outlive a sign-out in a cache.
  app.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
}
