import PgBoss from 'pg-boss';

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {string} [cron] Runs the job on this schedule, once across all processes.
 * @property {{retryLimit: number, retryDelay: number, retryBackoff?: boolean}} [retryOptions]
 *   `retryDelay` is in seconds.
 * @property {(services: object, data: object) => Promise<unknown>} run
 */

/** Installs the pg-boss schema and one queue for each job. */
export async function migrateJobQueue(databaseUrl, jobs) {
  const boss = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await boss.start();
  for (const { name, retryOptions } of jobs) {
    await boss.createQueue(name);
    await boss.updateQueue(name, { name, ...retryOptions });
  }
  await boss.stop({ graceful: false });
}

function adaptTransaction(transaction) {
  return { executeSql: (text, values) => transaction.raw(text).options({ values }) };
}

export function createJobQueue({ databaseUrl }, logger) {
  const boss = new PgBoss({ connectionString: databaseUrl, max: 2, migrate: false });
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  const workerIdsByJobName = new Map();

  /** Makes this process's worker skip the rest of its polling interval. */
  function notifyWorker(jobName) {
    boss.notifyWorker(workerIdsByJobName.get(jobName));
  }

  async function runJob(job, services, data) {
    try {
      await job.run(services, data);
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'Job failed');
      throw error;
    }
  }

  async function startWorker(job, services) {
    const options = { pollingIntervalSeconds: job.cron ? 30 : 0.5 };
    const workerId = await boss.work(job.name, options, ([{ data }]) => {
      // The next fetch follows this job at once, so a backlog drains at full speed.
      notifyWorker(job.name);
      return runJob(job, services, data);
    });
    workerIdsByJobName.set(job.name, workerId);
  }

  return {
    /** Starts the workers and schedules. @param {Job[]} jobs @param {object} services */
    async start(jobs, services) {
      await boss.start();
      for (const job of jobs) {
        await startWorker(job, services);
        if (job.cron) await boss.schedule(job.name, job.cron);
      }
    },

    /** Enqueues a job. With a Knex `transaction`, the job exists only if that transaction commits. */
    async enqueueJob(name, data, transaction) {
      await boss.send(name, data, transaction ? { db: adaptTransaction(transaction) } : {});
      // Not awaited: `transaction` ends only after this function returns.
      Promise.allSettled([transaction?.executionPromise]).then(() => notifyWorker(name));
    },

    stop: () => boss.stop({ graceful: true, timeout: 10_000 }),
  };
}
