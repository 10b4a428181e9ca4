import { runTeardownTasks } from './teardown.js';

afterEach(runTeardownTasks);
