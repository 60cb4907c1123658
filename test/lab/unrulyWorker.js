import { serveTasks } from '../../server/lab/pool.js';

serveTasks({
  pid: () => process.pid,
  crash: () => process.kill(process.pid, 'SIGKILL'),
  hang: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
});
