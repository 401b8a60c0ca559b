export { ProgressContext } from './progress-context';
