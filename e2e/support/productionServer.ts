import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { getDatabaseUrl, redisUrl } from '../../dev/addresses';
import { runSql } from './testServer';

const runProgram = promisify(execFile);
const binaryPath = 'build/sanpoint';

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function findFreePort(): Promise<number> {
  const probe = createServer();
  const port = await listenOnFreePort(probe);
  await once(probe.close(), 'close');
  return port;
}

/** The production binary on an empty database, with its mail and file servers down. */
export class ProductionServer {
  url = '';
  private readonly databaseName = `sanpoint_e2e_${randomUUID().replaceAll('-', '')}`;
  private readonly unavailableService = createServer(socket => socket.destroy());
  private environment: NodeJS.ProcessEnv = {};
  private process?: ChildProcess;

  async install(): Promise<this> {
    await runProgram('go', ['-C', 'server', 'build', '-o', `../${binaryPath}`, './cmd/sanpoint']);
    await runSql('postgres', `CREATE DATABASE ${this.databaseName}`);
    const unavailablePort = await listenOnFreePort(this.unavailableService);
    const address = `127.0.0.1:${await findFreePort()}`;
    const createKey = () => randomBytes(32).toString('base64');
    this.url = `http://${address}`;
    this.environment = {
      DATABASE_URL: getDatabaseUrl(this.databaseName),
      REDIS_URL: redisUrl,
      LISTEN_ADDRESS: address,
      PUBLIC_URL: this.url,
      SESSION_KEYS: createKey(),
      ENCRYPTION_KEYS: createKey(),
      HASH_KEY: createKey(),
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(unavailablePort),
      MAIL_FROM: 'points@wakaba.example',
      S3_URL: `http://127.0.0.1:${unavailablePort}`,
      S3_BUCKET: 'sanpoint',
      S3_ACCESS_KEY: 'unused',
      S3_SECRET_KEY: 'unused',
    };
    return this;
  }

  /** Runs a command to its end and returns its output. */
  async run(...commandLine: string[]): Promise<string> {
    return (await runProgram(binaryPath, commandLine, { env: this.environment })).stdout;
  }

  async serve(): Promise<void> {
    const child = spawn(binaryPath, ['serve'], {
      env: this.environment,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.process = child;
    await new Promise((resolve, reject) => {
      createInterface(child.stdout).on(
        'line',
        line => line.includes('server started') && resolve(line),
      );
      child.on('exit', code => reject(new Error(`sanpoint serve exited with code ${code}`)));
    });
  }

  async uninstall(): Promise<void> {
    if (this.process?.kill('SIGTERM')) {
      await once(this.process, 'exit');
    }
    this.unavailableService.close();
    await runSql('postgres', `DROP DATABASE ${this.databaseName} WITH (FORCE)`);
  }
}
