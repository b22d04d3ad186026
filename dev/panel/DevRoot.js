export { default } from '../../App';
