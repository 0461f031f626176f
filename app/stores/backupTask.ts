import { create } from 'zustand';

import { showToast } from './feedback';
import { runAction } from './runAction';

const FAILURES = {
  export: 'failure.export',
  import: 'failure.import',
  undo: 'failure.import',
  delete: 'failure.save',
} as const;
type Task = keyof typeof FAILURES;

export const useBackupTask = create<{ task?: Task; percent?: number }>(() => ({}));

export const showProgress = (share: number) =>
  useBackupTask.setState({ percent: Math.min(100, Math.round(share * 100)) });

/** One at a time. */
export async function runBackupTask(task: Task, work: () => Promise<void>): Promise<void> {
  if (useBackupTask.getState().task) return;
  useBackupTask.setState({ task });
  // The last file's refusal must not stand over the next one's dialog.
  showToast(undefined);
  await runAction(work, FAILURES[task]);
  useBackupTask.setState({}, true);
}
