import { Platform } from 'react-native';

const lastTaskByName = new Map<string, Promise<unknown>>();

/** Runs tasks of one `name` one at a time. In a secure browser context that holds across tabs. */
export function runWithLock<Result>(
  name: string,
  task: () => Promise<Result>,
): Promise<Result> {
  if (Platform.OS === 'web' && 'locks' in navigator)
    return navigator.locks.request(name, task);
  const result = (lastTaskByName.get(name) ?? Promise.resolve()).then(
    task,
    task,
  );
  lastTaskByName.set(name, result);
  return result;
}
