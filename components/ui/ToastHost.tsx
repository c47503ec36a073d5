export { TouchGuard as ToastHost } from './TouchGuard';
