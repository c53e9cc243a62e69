export * from '../publishing/cancelEvent.js';
