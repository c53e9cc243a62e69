export default {
  code: 'en',
  language: 'English',
  operator: {
    title: 'Operator',
    name: 'Name',
    email: 'Email',
    phone: 'Phone',
    address: 'Address',
    missing: 'The operator has not published contact details yet.',
  },
  pages: {
    terms: {
      title: 'Terms',
      sections: {
        'The service':
          'You can find events, apply and check in by QR code here. Each event is run by the business that published it.',
        'Who may join':
          'You must be 19 or older and give your true birth date and gender.',
        'Payments and refunds':
          'Each event shows its fee, conditions and refund rules before you apply. If you cancel, those rules decide the refund. If the event is cancelled, every payment is refunded.',
        Conduct:
          'Do not harass or deceive others, or post unlawful content. Reported content may be hidden or removed, and its author suspended.',
        Leaving: 'You can delete your account from My page.',
      },
    },
    privacy: {
      title: 'Privacy notice',
      sections: {
        'What we keep, and why':
          'To sign you in and check who may attend, we keep your Google account identifier, nickname, birth date and gender. To run events, we keep your applications, payments, refunds, check-ins, messages, reviews, reports, blocks and notifications. Server logs hold your IP address and account id.',
        Location:
          'If you allow it, your location is used to find nearby events. It is never stored.',
        'What others see':
          'Staff of a business you apply to see your nickname, birth year, gender, application message, and payment and check-in status, and can export attendee lists. Members of an event’s chat see your messages, and reviews are public, both under your nickname. The operator sees your profile, applications and payments, and reports with the reported content.',
        'Other services':
          'Google handles sign-in and a payment processor handles payments. If the operator has enabled crash reports, they go to Sentry.',
        'How long':
          'Payments and refunds are kept for five years after the payment or its last refund, and longer while money is open or owed. Notifications are kept for 180 days, sign-in tokens for 60 days, and replies stored for retries for 7 days. Chat messages and door scan logs are kept for one year, and reports, with their copy of the reported content, for three years after they are resolved. Applications with their check-in time, and reviews, have no expiry.',
        'When you delete your account':
          'Your nickname, birth date, gender, Google identifier and application messages are erased. Messages and reviews stay as “Deleted user”. Payments, refunds, applications and reports stay under the account’s id until their time is up. If the account was suspended, a keyed hash of the Google identifier stays with that id, to keep the suspension. Earlier backups may still hold erased data.',
        'Your rights':
          'Contact the operator to see, correct or delete your data.',
      },
    },
    contact: {
      title: 'Contact us',
      sections: {
        'Questions and problems':
          'For help with your account, a payment or your data, contact the operator. Include your nickname and the event’s name.',
        Safety:
          'Report an event, message, review or person in the app. In an emergency, call 112.',
      },
    },
    'delete-account': {
      title: 'Delete account',
      sections: {
        How: 'Sign in to the app or this website, open My page and choose Delete account. This cannot be undone. If you cannot sign in, send the operator your nickname, birth date and an event you applied to, and they will delete it for you.',
        'Before you start':
          'Cancel your tickets for events that have not started. If you have already checked in, wait until the event starts. The last staff member of a business must first cancel its live events. Pending applications are cancelled for you and refunded by each event’s rules.',
        'What is erased':
          'Your nickname, birth date, gender, Google identifier, application messages, sign-ins, notifications, seat alerts, read marks and blocks.',
        'What stays':
          'Messages and reviews stay as “Deleted user”, including any name typed in them. Applications, check-in records and reports stay under the account’s id until the times in the privacy notice are up, as do payments and refunds for five years. A suspended account leaves a keyed hash of its Google identifier, which keeps the suspension.',
      },
    },
  },
};
