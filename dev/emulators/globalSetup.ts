export { ensureTestEmulators as setup } from './testEmulators';
