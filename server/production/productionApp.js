import underPressure from '@fastify/under-pressure';
import {buildApp} from '../app.js';
import {createGateway} from '../payments/gateway.js';
import {collectMetrics} from './metrics.js';

const MAX_EVENT_LOOP_DELAY_MS = 1000;

/** The production server on a migrated pool, not yet listening. `processor` may be absent. */
export const buildProductionApp = ({settings, processor, extend, ...parts}) =>
  buildApp({
    ...parts,
    clock: {now: () => new Date()},
    gateway: processor && createGateway(processor),
    settings: {...settings, mode: 'production'},
    async extend(app, ctx) {
      await app.register(underPressure, {
        maxEventLoopDelay: MAX_EVENT_LOOP_DELAY_MS,
        message: 'The server is busy. Try again.',
      });
      if (settings.metricsPort !== undefined) {
        collectMetrics(app, ctx);
      }
      await extend?.(app, ctx);
    },
  });
