const page = (value, label, sections) => ({ value, label, sections: Object.entries(sections) });

/** The pages of About, each a list of headings and their text. */
export const ABOUT_PAGES = [
  page('credits', 'Credits', {
    'The course':
      'The lessons, stories and guidebooks were written by a language model. No native speaker has reviewed them, so they may hold mistakes. Where an Albanian speaker tells you otherwise, trust them.',
    'The voice':
      'The voices of the teacher and the characters are synthetic, and may differ from a native speaker’s. They are made with eSpeak NG, the open-source speech synthesiser. All the characters are fictional.',
    'Pictures and type':
      'Pupla, her outfits and the characters were drawn for Fole. Picture cards are Fluent Emoji, © Microsoft Corporation, and icons are Ionicons, © Ionic, both under the MIT licence. The typeface is Montserrat, © The Montserrat Project Authors, under the SIL Open Font License 1.1.',
    Software: 'Fole is built on open-source software, including React Native, Expo and Lottie.',
  }),
  page('privacy', 'Privacy', {
    'No ads, no tracking':
      'Fole has no advertising and no analytics. It talks only to the school’s own server.',
    'Without an account':
      'Your progress and settings stay on this device, and in your phone’s own backup if that is on. Fole asks the server only for course updates.',
    'With an account':
      'The server keeps your e-mail address, your progress, your subscription or student access, and your friends. Your address is used to send sign-in codes and to find you on the student roster. Your network address is used to limit abuse.',
    'What friends see':
      'Your display name, streak and weekly XP, and the Bravos that you send them. They never see your e-mail address.',
    'Your voice':
      'What you record in a talk is only played back to you. It never leaves this device.',
    'Deleting your data':
      'Deleting your account, in Settings, removes your data from the server. You choose whether the progress on this device goes too.',
  }),
  page('terms', 'Terms', {
    'Using Fole':
      'Fole is for your own learning. Level 1 is free. Please do not resell the course, or choose a display name that insults or imitates someone.',
    Subscriptions:
      'A monthly or yearly subscription unlocks every unit, story, place and practice mode. Your app store charges the price shown, and renews the subscription until you cancel it there. Refunds follow the store’s rules.',
    'The free week':
      'Each account gets one free week. The first charge comes when it ends, unless you cancel at least a day before.',
    Cancelling:
      'Cancel in your app store, and access lasts to the end of the time paid for. Deleting the app or your account does not cancel a subscription.',
    Students: 'Students of the school have full access while their address is on its roster.',
    Lekë: 'Lekë are earned by learning. They are not money, and cannot be bought or exchanged for it.',
    'No guarantee':
      'The course is offered as it is, and is no substitute for a translator in medical or legal matters. Nothing here limits your rights as a consumer.',
  }),
];
