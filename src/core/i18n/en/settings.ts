export const settings = {
  title: 'Settings',
  notifications: {
    title: 'Walk alerts',
    detail: 'Notify me of arrivals, missed stamps and long pauses',
    blocked:
      'Your phone is blocking these alerts. Turn on Notifications below. You still collect every stamp.',
  },
  backupTitle: 'Backup',
  backupIntroduction:
    'Your walks are only on this phone. A backup file keeps them safe and takes them to your next one.',
  permissionsTitle: 'Permissions',
  permissions: {
    location: {
      title: 'Location',
      purpose: 'For your track and stamps',
    },
    motion: { title: 'Motion', purpose: 'Counts your steps and distance' },
    notifications: {
      title: 'Notifications',
      purpose: 'Tells you when you arrive',
    },
    camera: { title: 'Camera', purpose: 'Takes photos along the way' },
    photoLibrary: {
      title: 'Photo library',
      purpose: 'Adds the photos you choose. Never reads your library',
    },
    music: {
      title: 'Current song',
      purpose: 'Saves the song with a photo. Apple Music only',
    },
  },
  statuses: {
    granted: 'On',
    undetermined: 'Allow',
    denied: 'Off',
    approximate: 'Fix',
    servicesDisabled: 'Off',
  },
  statusDetails: {
    approximate: 'Only approximate. Turn on precise location to get stamps',
    servicesDisabled: 'Location is turned off for the whole phone',
    unavailable: 'This phone has no step counter. Distance comes from GPS',
  },
  songAccess: {
    purpose: 'Saves the song with a photo. Needs notification access',
    title: 'Allow notification access?',
    message:
      'To see which song is playing, Ekiwa needs notification access. Android will warn that this lets an app read all your notifications.\n\nEkiwa reads none of them. It asks your music player for the title and artist, and they stay on this phone. Photos work without it.',
    decline: 'Not now',
  },
  about: {
    title: 'About',
    summary: 'Safety, privacy, credits and version',
    tagline: 'Walk the loop, stamp by stamp.',
    formatVersion: (version: string): string => `Version ${version}`,
    safety: {
      title: 'Walking safely',
      pace: {
        title: 'Keep a gentle pace',
        detail:
          'The Yamanote loop is about 40 km. Stop often for rest and water. You can pause and carry on another day.',
      },
      phone: {
        title: 'Stand still to use your phone',
        detail:
          'Stamps are collected with the screen off, so keep it in your pocket.',
      },
      route: {
        title: 'Follow the streets',
        detail:
          'The line to the next station is straight. It ignores railways, rivers and crossings.',
      },
      gps: {
        title: 'GPS can be a little off',
        detail:
          'Among tall buildings and underground, arrivals and your track may differ slightly from where you walked.',
      },
    },
    privacy: {
      title: 'Your privacy',
      storage: {
        title: 'Everything stays on this phone',
        detail:
          'Ekiwa has no account and no server. Tracks, stamps, photos and songs leave only when you share them.',
      },
      cloud: {
        title: 'Not in your cloud backup',
        detail:
          'Walks are left out of iCloud and Google backups. Use Back up in Settings before you change phones.',
      },
      map: {
        title: 'What Google’s map sees',
        detail:
          'To draw streets, Google Maps receives the area on screen, your IP address and device details. Ekiwa doesn’t send it your track or photos.',
      },
    },
    creditsTitle: 'Credits',
    creditUsages: {
      openStreetMap: 'Station exits and the Yamanote railway',
      entrances: 'Station exits',
      tokyoEntrances: 'Exits around Tokyo Station',
      stationCenters: 'Station positions',
      osakaRailway: 'The Osaka railway, readings and station codes',
      textFont: 'Typeface',
      stampFont: 'Stamp lettering',
      icons: 'Icons',
    },
  },
  failures: {
    systemSettingsFailed:
      'Couldn’t open your phone’s settings. Open the Settings app and look for Ekiwa.',
    linkFailed: 'Couldn’t open the link. Check that a browser is installed.',
  },
};
