import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const teardownTasks = [];

/** Registers a task to run after the current test. Tasks run in reverse order. */
export function addTeardownTask(task) {
  teardownTasks.push(task);
}

export async function runTeardownTasks() {
  while (teardownTasks.length > 0) await teardownTasks.pop()();
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'dogear-test-'));
  addTeardownTask(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
