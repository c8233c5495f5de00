import { sumBy } from "@/domain/numbers/arithmetic";
import type { Job, JobAction } from "@/domain/workSheet/jobs";

export type GroupAction = Exclude<JobAction, "readyToCut">;

/** The jobs of one action and one variety. */
export interface JobGroup {
  key: string;
  action: GroupAction;
  varietyName: string;
  jobs: Job[];
  doneCount: number;
  /** The totals cover the open jobs, or every job once all are done. */
  trayCount: number;
  seedGrams: number;
}

/** Returns the groups in the order of their first job. */
export function groupJobs(jobs: readonly Job[]): JobGroup[] {
  const groups = new Map<string, JobGroup>();
  for (const job of jobs) {
    const { varietyId, varietyName } = job;
    const action = job.action === "readyToCut" ? "harvestStart" : job.action;
    const key = `${action}:${varietyId}:${varietyName}`;
    const group = groups.get(key);
    if (group) group.jobs.push(job);
    else groups.set(key, { key, action, varietyName, jobs: [job], doneCount: 0, trayCount: 0, seedGrams: 0 });
  }

  for (const group of groups.values()) {
    const openJobs = group.jobs.filter((job) => !job.event.done);
    const countedJobs = openJobs.length > 0 ? openJobs : group.jobs;
    group.doneCount = group.jobs.length - openJobs.length;
    group.trayCount = sumBy(countedJobs, (job) => job.trayCount);
    group.seedGrams = sumBy(countedJobs, (job) => job.seedGrams);
  }
  return [...groups.values()];
}

/** Returns the distinct, non-empty tray labels of the group. */
export function listTrayLabels(group: JobGroup): string[] {
  return [...new Set(group.jobs.map((job) => job.trayLabel))].filter((label) => label !== "");
}
