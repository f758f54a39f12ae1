import { flagStallsJob } from '../stalls/flagStallsJob.js';

/** @type {import('./createJobQueue.js').Job[]} */
export const JOBS = [flagStallsJob];
