export const profile = {
  signedOutTitle: 'Come and play',
  signedOutMessage: 'An account lets you join games, organize your own and find partners. It’s free.',
  edit: 'Edit',
  editTitle: 'Edit my profile',
  saved: 'Profile saved.',
  style: 'Playing style',
  styleHint: 'For example: “{{example}}”',
  styleExample: 'Careful pointer, always up for a rematch',
  myGames: 'My games',
  friends: 'Friends',
  findPlayers: 'Find players',
  inbox: 'Invitations and news',
  discoverable: 'Let players find me',
  discoverableHint: 'Others see your area to within 1 km.',
  positionNeeded: 'Players can’t find you without your location.',
  positionUnavailable: 'Turn on your phone’s location so that players can find you.',
  allow: 'Allow',
  settings: 'Settings',
  notifications: 'Notifications',
  alertsOff: 'Alerts are off on this phone. Your inbox still works.',
  toggles: {
    reminders: 'Reminders',
    invitations: 'Invitations',
    feedback: 'Games I organize',
  },
  toggleHints: {
    reminders: 'Before each of your games.',
    invitations: 'To a game, or to be friends.',
    feedback: 'Who joins or leaves, and the recap.',
  },
  leadTime: 'How long before the start',
  referral: {
    title: 'Bring your friends',
    hint: 'The more players, the more games.',
    code: 'Your code',
    share: 'Share my link',
    message: 'Come and play pétanque with me on Pitchoun! My code is {{code}}. {{url}}',
  },
  about: 'About',
  account: 'Account',
  staySignedIn: 'Stay signed in',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'This phone will stop reminding you of your games. Your saved measurements stay.',
  },
  signOutUnsent: {
    action: 'Sign out and lose them',
    title: 'Some scores aren’t sent yet',
    message: 'They will be sent as soon as you have signal. If you sign out now, they are lost.',
  },
  delete: {
    action: 'Delete my account',
    title: 'Delete your account?',
    message:
      'Your profile, friends, favorite courts, reservations and game photos are erased for good. The games you organize are cancelled, and their players are told. Saved measurements stay on this phone.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Your account has been deleted.',
  },
  privacy: {
    title: 'Privacy',
    intro: 'No ads and no tracking. Pitchoun keeps only what it needs to get you playing.',
    topics: {
      measuring: {
        title: 'Measuring',
        text: 'Measuring happens on your phone, with no account. Pitchoun sends those photos nowhere unless you share one. Your phone’s own backup may include them.',
      },
      account: {
        title: 'Your account',
        text: 'We store your email, profile, friends, favorite courts, games and game photos. Everything travels encrypted, and your password is stored in a form that nobody can read.',
      },
      position: {
        title: 'Your location',
        text: 'It is sent to look for games, courts and players around you. Your profile keeps it only if you let players find you, rounded to about 1 km. A court that you place with “I’m here” keeps its exact spot.',
      },
      others: {
        title: 'What others see',
        text: 'Signed-in players who can see a game see its players’ profiles and its photos. An invite link shows the organizer’s name. Nobody sees your email.',
      },
      emails: {
        title: 'Emails',
        text: 'We write only to send a password code or an invitation, or to tell you that one of your games has changed.',
      },
      deletion: {
        title: 'Leaving',
        text: '“Delete my account”, in Profile, erases your data at once. Past results stay without your name, and so do the courts of public games.',
      },
    },
  },
  credits: {
    title: 'Credits',
    intro: 'Pitchoun is built on work that others share freely. Thank you!',
    data: 'Map and places',
    design: 'Type and icons',
    sources: {
      openStreetMap: {
        title: '© OpenStreetMap contributors',
        text: 'Pétanque pitches. Open Database License.',
      },
      geoNames: {
        title: 'GeoNames',
        text: 'Towns and villages. CC BY 4.0.',
      },
      insee: {
        title: 'INSEE and Etalab',
        text: 'French communes. Licence Ouverte.',
      },
      frenchZipCode: {
        title: 'French-zip-code, by Stanislas Poisson',
        text: 'Positions of small French communes.',
      },
      gshhg: {
        title: 'GSHHG, by Wessel and Smith',
        text: 'Coasts, lakes and rivers. LGPL.',
      },
      naturalEarth: {
        title: 'Natural Earth',
        text: 'Roads, railways and borders. Public domain.',
      },
      nasa: {
        title: 'NASA MODIS, by Friedl and Sulla-Menashe',
        text: 'Forests and grassland. Open data.',
      },
      fonts: {
        title: 'Fredoka and Nunito',
        text: 'SIL Open Font License.',
      },
      icons: {
        title: 'Lucide',
        text: 'ISC License.',
      },
    },
  },
};
