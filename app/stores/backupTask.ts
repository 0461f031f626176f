import { create } from 'zustand';

import { runAction } from './runAction';

type Task = 'export' | 'import' | 'undo';

export const useBackupTask = create<{ task?: Task; percent?: number }>(() => ({}));

export const showProgress = (share: number) =>
  useBackupTask.setState({ percent: Math.min(100, Math.round(share * 100)) });

/** One at a time. */
export async function runBackupTask(task: Task, work: () => Promise<void>): Promise<void> {
  if (useBackupTask.getState().task) return;
  useBackupTask.setState({ task });
  await runAction(work, task === 'export' ? 'failure.export' : 'failure.import');
  useBackupTask.setState({}, true);
}
