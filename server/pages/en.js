export default {
  code: 'en',
  language: 'English',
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
          'Do not harass or deceive others, or post unlawful content. Reported content may be hidden or removed, and its author suspended. A business may remove a guest from its event with a full refund, and may refuse their later applications. Sexual abuse or exploitation of children is forbidden in every form.',
        Leaving: 'You can delete your account from the Me tab.',
      },
    },
    privacy: {
      title: 'Privacy notice',
      sections: {
        'What we keep, and why':
          'To sign you in and check who may attend, we keep your Google account identifier, nickname, birth date and gender. To run events, we keep your applications with your answers to the host’s questions, payments, refunds, check-ins, messages, reviews, reports, blocks and notifications, and any ban that a business has placed on you. The events you save and the businesses you follow are shown to nobody else. Server logs hold your IP address and account id.',
        Location:
          'If you allow it, your location is used to find nearby events. It is never stored.',
        'What others see':
          'Managers of a business you apply to see your nickname, birth year, gender, application message and answers, payment and check-in status, and your visits and no-shows at that business. Their notifications name you, and they can export attendee lists and keep a ban with a note. Its door staff see your nickname, birth year, gender, door fee and check-in status. Members of an event’s chat see your messages, and reviews are public, both under your nickname. The operator sees your profile, applications and payments, and reports with the reported content. A report on a person holds a copy of their recent messages in the chats shared with the reporter.',
        'When you block someone':
          'They are never told. If they apply to an event that you are approved for, its managers see a mark that an approved guest has blocked this applicant. The mark does not say who, though at a small event a manager could guess.',
        'Other services':
          'Google handles sign-in and a payment processor handles payments. If the operator has enabled crash reports, they go to Sentry.',
        'How long':
          'Payments and refunds are kept for five years after the payment or its last refund, and longer while money is open or owed. Notifications are kept for 180 days, sign-in tokens for 60 days, and replies stored for retries for 7 days. Chat messages and door scan logs are kept for one year, and reports, with their copy of the reported content, for three years after they are resolved. Applications with their check-in time, and reviews, have no expiry.',
        'When you delete your account':
          'Your nickname, birth date, gender, Google identifier, application messages and answers, what hosts wrote about you, saved events, follows and bans are erased, and your name leaves other people’s notifications. Messages and reviews stay as “Deleted user”. Payments, refunds, applications and reports stay under the account’s id until their time is up. If the account was suspended, a keyed hash of the Google identifier stays with that id, to keep the suspension. Earlier backups may still hold erased data.',
        'Your rights':
          'Contact the operator to see, correct or delete your data.',
      },
    },
    'child-safety': {
      title: 'Child safety standards',
      sections: {
        'Adults only':
          'Offline Party is for people aged 19 or older. Sign-up asks for a birth date and refuses anyone younger, and an account found to belong to a minor is suspended.',
        'What is forbidden':
          'Child sexual abuse and exploitation (CSAE) is forbidden in every form. That includes child sexual abuse material (CSAM), grooming, sexualising a minor, sextortion and trafficking, whether in an event, a photo, a chat, a review or a nickname.',
        'How to report it':
          'Choose Report on the event, message, review or person in the app. It is hidden from you at once, and they are not told who reported them. Without an account, write to the operator below. If a child is in danger, call 112 first.',
        'What we do':
          'When we learn of such content we remove it and suspend the account. We keep the evidence, report it to the police and cooperate with them, as Korea’s child protection laws require.',
        'Who to contact':
          'The operator named below is the point of contact for child safety.',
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
        How: 'Sign in to the app or this website, open the Me tab and choose Delete account. This cannot be undone. If you cannot sign in, send the operator your nickname, birth date and an event you applied to, and they will delete it for you.',
        'Before you start':
          'Cancel your tickets for events that have not started. If you have already checked in, wait until the event starts. The last manager of a business must first cancel its live events. Pending applications are cancelled for you and refunded by each event’s rules.',
        'What is erased':
          'Your nickname, birth date, gender, Google identifier, application messages and answers, what hosts wrote about you, saved events, follows, bans, sign-ins, notifications, seat alerts, read marks and blocks. Your name also leaves other people’s notifications.',
        'What stays':
          'Messages and reviews stay as “Deleted user”, including any name typed in them. Applications, check-in records and reports stay under the account’s id until the times in the privacy notice are up, as do payments and refunds for five years. A suspended account leaves a keyed hash of its Google identifier, which keeps the suspension.',
      },
    },
  },
};
