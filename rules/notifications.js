import {id, listOf} from './fields.js';

export const notificationIds = {...listOf(id, 500), minItems: 1};

export const REMINDER_HOURS = [24, 2];
