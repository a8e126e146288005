// The thread's entry when the server runs from source. The build puts tasks.ts under this name.
import { register } from 'tsx/esm/api';

register();
export default (await import('./tasks.ts')).default;
