export default {
  save: 'Save',
  find: 'Search',
  optional: '(optional)',
  choose: 'Choose…',
  any: 'Any',
  removePicture: 'Remove this picture',
  fields: {
    username: 'Name',
    code: 'Authenticator code',
    password: 'Password',
    nickname: 'Nickname',
    birthDate: 'Birth date',
    gender: 'Gender',
    q: 'Business name',
    name: 'Name',
    region: 'Region',
    description: 'Description',
    logoPhotoId: 'Logo',
    legalName: 'Legal name',
    representative: 'Representative',
    registrationNumber: 'Registration number',
    mailOrderNumber: 'Mail-order number',
    phone: 'Phone',
    email: 'Email',
    address: 'Address',
    title: 'Title',
    subtitle: 'Subtitle',
    titleEn: 'English title',
    subtitleEn: 'English subtitle',
    photoId: 'Picture',
    firstDay: 'First day',
    lastDay: 'Last day',
    startsAt: 'First day',
    endsAt: 'Last day',
    position: 'Order',
    target: 'Leads to',
    link: 'Event or business',
    type: 'Event type',
    search: 'Search words',
  },
  hints: {
    registrationNumber: '사업자등록번호, like 123-45-67891',
    mailOrderNumber: '통신판매업 신고번호',
    firstDay: 'Like 2027-03-01',
    lastDay: 'This day is included',
    position: 'Lower numbers come first',
    link: 'Paste the address of its page, or its id',
    picture: 'JPEG, PNG, WebP, GIF or AVIF, up to 10 MB',
  },
  problems: {
    code: 'Enter the six digits.',
    required: 'Fill this in.',
    characters: 'This holds a character that is not text.',
    too_long: ({limit}) => `Use at most ${limit} characters.`,
    choice: 'Choose one from the list.',
    registration_number: 'Type all 10 digits, like 123-45-67891.',
    check_digit:
      'These 10 digits fail the number’s own check, so one is mistyped.',
    phone: 'Type a Korean number with its area code, like 02-123-4567.',
    email: 'Type an address like name@example.com.',
    day: 'Type a day that exists, year first, like 2027-03-01.',
    before_first_day: 'This is before the first day.',
    nickname:
      'Use 2 to 12 visible characters, and a name that is not reserved.',
    age: 'Members must be 19 to 120 years old.',
    has_applied:
      'They have applied to an event that has not ended. The year can change after it, or once they cancel.',
    seats_counted:
      'Seats were counted by this gender, so it cannot change while they hold an application or a ticket, even a past one. They can delete the account and sign up again.',
    position: 'Type a whole number from 0 to 999.',
    link: 'This is not the address or id of a published event or a business.',
    link_or_filters: 'Give either this or the filters below, not both.',
    photo_too_large: 'This file is over 10 MB. Choose a smaller one.',
    photo_too_many_pixels:
      'This picture has too many pixels for its kind of file. Choose a smaller one, or a JPEG of up to 52 megapixels.',
    not_an_image:
      'This file is not a complete JPEG, PNG, WebP, GIF or AVIF image.',
    picture_gone: 'The uploaded picture is no longer kept. Choose it again.',
  },
  errorTitle: 'That did not work',
  errors: {
    form_refused: 'Please correct the marked fields and send the form again.',
    wrong_code: 'The code is wrong. Check that your phone’s clock is right.',
    used_code: 'That code has been used. Wait for the next one.',
    wrong_password: 'The name or the password is wrong.',
    rate_limited: ({retryAfterMs}) =>
      `Too many tries. Try again in ${Math.ceil(retryAfterMs / 60_000)} min.`,
    unauthorized:
      'You are signed out, so nothing was saved. Sign in in a new tab, then reload this page to send the form again.',
    forbidden:
      'This form could not be verified, so nothing was saved. Go back and reload it. The back office needs cookies and HTTPS.',
    not_found: 'That does not exist, or is no longer there.',
    invalid_input:
      'The address or the form is malformed. Go back and reload the page.',
    too_large: 'The form is too large. Go back and shorten it.',
    unavailable:
      'The server is busy, or cannot reach its database. Reload this page in a moment.',
    no_open_reports: 'Someone has already settled these reports.',
    more_reports:
      'More reports came in after you opened this page, so nothing was decided. Read them, then decide again.',
    changed_meanwhile:
      'Someone changed this after you opened it, so nothing was saved. Open it in a new tab to compare. Saving again here replaces their version.',
    deletion_blocked: ({events}) =>
      `The account was not deleted, because of: ${events.map(({title}) => title).join(', ')}.`,
    refund_paid:
      'This refund has been paid in the meantime. Do not pay it by hand.',
    refund_in_flight:
      'The processor was asked moments ago and may still pay, so nothing was recorded. Try again in a minute.',
    other: ({message}) => `That could not be done. ${message}`,
  },
};
