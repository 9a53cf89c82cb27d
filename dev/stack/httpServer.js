import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handler`. Port 0 picks a free port. */
export async function startHttpServer(handler, { port, bindAddress }) {
  const server = createServer(handler).listen(port, bindAddress);
  await once(server, 'listening');
  return {
    port: server.address().port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
