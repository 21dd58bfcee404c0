export { createLocalLiveClock as createSystemLiveClock } from './local';
