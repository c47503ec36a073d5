export { whyNotOpen } from './closing';
