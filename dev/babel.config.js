export { default } from '../mobile/babel.config.js';
