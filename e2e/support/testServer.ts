import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import pg from 'pg';

import { getDatabaseUrl } from '../../dev/addresses';
import { startTime } from '../../dev/testing/sampleData';
import { getFiscalYear } from '../../src/models/points';

export async function runSql<Row extends pg.QueryResultRow>(
  databaseName: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** The Go dev server on a database of its own. Jobs run only through runJob. */
export class TestServer {
  url = '';
  private process?: ChildProcess;

  constructor(readonly databaseName = `sanpoint_e2e_${randomUUID().replaceAll('-', '')}`) {}

  async start(data: 'program' | 'demo' = 'program'): Promise<this> {
    const child = spawn(
      'build/sanpoint-dev',
      ['-listen=127.0.0.1:0', '-jobs=false', `-data=${data}`, `-time=${startTime}`],
      {
        env: { ...process.env, DATABASE_URL: getDatabaseUrl(this.databaseName) },
        stdio: ['ignore', 'pipe', 'pipe'],
      },
    );
    this.process = child;
    createInterface(child.stderr).on(
      'line',
      line => !/level=(DEBUG|INFO|WARN)/.test(line) && console.error(line),
    );
    for await (const line of createInterface(child.stdout)) {
      if (line.startsWith('API: ')) {
        this.url = line.slice('API: '.length);
        return this;
      }
    }
    throw new Error('the dev server exited before it printed its address');
  }

  async stop(): Promise<void> {
    if (this.process?.kill('SIGKILL')) {
      await once(this.process, 'exit');
    }
  }

  async dropDatabase(): Promise<void> {
    await runSql('postgres', `DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`);
  }

  query<Row extends pg.QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
    return runSql<Row>(this.databaseName, text, values);
  }

  /** Refuses or accepts connections to the database, as in an outage. */
  async setDatabaseAvailable(isAvailable: boolean): Promise<void> {
    await runSql(
      'postgres',
      `ALTER DATABASE ${this.databaseName} ALLOW_CONNECTIONS ${isAvailable}`,
    );
    if (!isAvailable) {
      await runSql(
        'postgres',
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
        [this.databaseName],
      );
    }
  }

  async send<Body>(
    method: string,
    path: string,
    options: { token?: string; body?: unknown } = {},
  ): Promise<Body> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        Authorization: `Bearer ${options.token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
      },
      body: JSON.stringify(options.body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  }

  async setTime(time: string): Promise<void> {
    await this.send('PUT', '/dev/clock', { body: { time } });
  }

  async runJob(name: string): Promise<void> {
    await this.send('POST', `/dev/jobs/${name}`);
  }

  /** Returns the link in the newest mail to staff. */
  async getLatestMailLink(): Promise<string> {
    const messages = await this.send<{ Body: string }[] | null>('GET', '/dev/mail');
    const link = messages?.at(-1)?.Body.match(/^http\S+$/m)?.[0];
    if (!link) {
      throw new Error('no mail with a link has been sent');
    }
    return link;
  }

  async grantPoints(
    profileId: string,
    amount: number,
    date = startTime.slice(0, 10),
  ): Promise<void> {
    await this.query(
      `INSERT INTO point_entries (id, profile_id, municipality, created_at, settled_at, occurred_on, fiscal_year, amount, kind, status, note)
       SELECT gen_random_uuid(), id, municipality, $2::date, $2::date, $2::date, $3, $4, 'event', 'confirmed', 'Park walk'
       FROM profiles WHERE id = $1`,
      [profileId, date, getFiscalYear(date), amount],
    );
  }
}
