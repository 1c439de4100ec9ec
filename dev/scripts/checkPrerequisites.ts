// Names the first missing prerequisite of `npm run dev` in one line.
import { once } from 'node:events';
import { connect } from 'node:net';
import pg from 'pg';

import { databaseUrl, getDatabaseUrl, redisUrl } from '../addresses';
import { findProgram } from './findProgram';

async function connectToPostgres(): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  await client.end();
}

async function connectToRedis(): Promise<void> {
  const { hostname, port } = new URL(redisUrl);
  const socket = connect(Number(port || 6379), hostname);
  await once(socket, 'connect', { signal: AbortSignal.timeout(5000) }).finally(() =>
    socket.destroy(),
  );
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPrerequisites(): Promise<void> {
  if (!findProgram('go', 'go.exe')) {
    exitWithMessage('Go is not on PATH. Install Go 1.26, or use `npm run dev:fake`.');
  }
  await connectToPostgres().catch((error: Error) =>
    exitWithMessage(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message}). Start it, or set DATABASE_URL.`,
    ),
  );
  await connectToRedis().catch(() =>
    exitWithMessage(
      `Cannot connect to Redis at ${new URL(redisUrl).host}. Start it, or set REDIS_URL.`,
    ),
  );
}

void checkPrerequisites();
