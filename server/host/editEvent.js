export * from '../publishing/editEvent.js';
