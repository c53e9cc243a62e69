import {oneOf} from './fields.js';

/** A manager may do everything for the business. Door staff work the door and chat. */
export const STAFF_ROLES = ['manager', 'door'];
export const staffRole = oneOf(STAFF_ROLES);

export const isStaff = person => Boolean(person?.businessId);

// A user saved on a device before there were roles has none, and was a manager.
export const isManager = person =>
  isStaff(person) && person.staffRole !== 'door';

/** Whether `thing`, such as an event, belongs to the business that the person works for. */
export const isStaffOf = (person, thing) =>
  isStaff(person) && thing?.businessId === person.businessId;
