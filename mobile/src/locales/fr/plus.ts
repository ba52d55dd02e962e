export { plus } from '../en/plus';
