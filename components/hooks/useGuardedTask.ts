import { useRef, useState } from "react";

import { useToast } from "@/components/common/useToast";
import { useAppDispatch } from "@/components/hooks/useStore";
import { logError } from "@/store/errors/logError";

interface TaskOptions {
  /** Names the operation in the error log. */
  context: string;
  failureMessage: string;
}

interface GuardedTask {
  isRunning: boolean;
  runTask: (task: () => Promise<unknown>, options: TaskOptions) => void;
}

/** Runs one asynchronous task at a time, so a double tap runs it once. A rejection is logged and shown. */
export function useGuardedTask(): GuardedTask {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runExclusively(
    task: () => Promise<unknown>,
    { context, failureMessage }: TaskOptions,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      dispatch(logError(error, context));
      showToast({ message: failureMessage, tone: "danger" });
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, runTask: (task, options) => void runExclusively(task, options) };
}
