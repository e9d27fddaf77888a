export interface TaskProgress {
  completedCount: number;
  totalCount: number;
}

/** Cancellation and progress reporting for an operation on many captures. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}
