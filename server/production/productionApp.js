import {buildApp} from '../app.js';
import {createGateway} from '../payments/gateway.js';
import {collectMetrics} from './metrics.js';
import {shedOverload} from './overload.js';

/** The production server on a migrated pool, not yet listening. `processor` may be absent. */
export const buildProductionApp = ({settings, processor, extend, ...parts}) =>
  buildApp({
    ...parts,
    clock: {now: () => new Date()},
    gateway: processor && createGateway(processor),
    settings: {...settings, mode: 'production'},
    async extend(app, ctx) {
      shedOverload(app);
      if (settings.metricsPort !== undefined) {
        collectMetrics(app, ctx);
      }
      await extend?.(app, ctx);
    },
  });
