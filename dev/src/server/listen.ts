import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

export async function listen(site: RequestListener, port: number, host: string): Promise<Server> {
  // Clients close an idle connection first, so that none is closed under a request.
  const server = createServer({ keepAliveTimeout: 120_000 }, site).listen(port, host);
  await once(server, 'listening');
  return server;
}
