export { safety } from '../en/safety';
