export const databaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/sanpoint_dev';
export const redisUrl = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

/** Returns the address of another database on the server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}
