export { household } from '../en/household';
