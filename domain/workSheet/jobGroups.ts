import { groupBy } from "@/domain/collections/groupBy";
import { sumBy } from "@/domain/numbers/arithmetic";
import type { Job, JobAction } from "@/domain/workSheet/jobs";

type GroupAction = Exclude<JobAction, "readyToCut">;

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

function getGroupAction({ action }: Job): GroupAction {
  return action === "readyToCut" ? "harvestStart" : action;
}

/** Returns the groups in the order of their first job. */
export function groupJobs(allJobs: readonly Job[]): JobGroup[] {
  const jobsByKey = groupBy(allJobs, (job) => `${getGroupAction(job)}:${job.varietyId}:${job.varietyName}`);
  return [...jobsByKey].map(([key, jobs]) => {
    const openJobs = jobs.filter((job) => !job.event.done);
    const countedJobs = openJobs.length > 0 ? openJobs : jobs;
    return {
      key,
      action: getGroupAction(jobs[0]),
      varietyName: jobs[0].varietyName,
      jobs,
      doneCount: jobs.length - openJobs.length,
      trayCount: sumBy(countedJobs, (job) => job.trayCount),
      seedGrams: sumBy(countedJobs, (job) => job.seedGrams),
    };
  });
}

/** Returns the distinct, non-empty tray labels of the group. */
export function listTrayLabels(group: JobGroup): string[] {
  return [...new Set(group.jobs.map((job) => job.trayLabel))].filter((label) => label !== "");
}
