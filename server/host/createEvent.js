export * from '../publishing/createEvent.js';
