export * from '../publishing/changeSteps.js';
