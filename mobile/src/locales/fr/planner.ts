export { planner } from '../en/planner';
