export { RECORDER_PIN } from '../demo/logins';
export * from './accounts';
export * from './client';
export * from './clock';
export * from './device-key';
export * from './wire';
export * from './workplace';
