/** Tells the guest and every staff phone. An undo has a null `checkedInAt`. */
export function announceCheckIn({live}, staff, ticket) {
  const {eventId, applicationId, userId, checkedInAt, scanId, revision} =
    ticket;
  // Socket.IO encodes text several times faster than a Date.
  const change = {
    eventId,
    applicationId,
    checkedInAt: checkedInAt?.toISOString() ?? null,
  };
  live.toUsers([userId], 'checkin:changed', change);
  live.toStaff(staff.businessId, 'checkin:changed', {
    ...change,
    checkedInBy: checkedInAt && {id: staff.id, nickname: staff.nickname},
    scanId: scanId ?? null,
    revision,
  });
}
