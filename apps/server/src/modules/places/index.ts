export { cityKeyOf } from './city-key';
