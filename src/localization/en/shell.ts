export const shell = {
  appName: 'Coatcheck',
  actions: { back: 'Back', close: 'Close', retry: 'Retry', refresh: 'Refresh' },
  storage: {
    unreadable: {
      title: 'Couldn’t open your places',
      body: 'The phone’s storage didn’t answer. Nothing has been changed.',
    },
    damaged: {
      title: 'Some saved data is damaged',
      body: 'Retry, or go on with what can still be read. You may have to add your places again.',
    },
    newer: {
      title: 'Update Coatcheck',
      body: 'Your places were saved by a newer version. They are safe, and will open after you update.',
    },
    salvage: 'Go on with what’s left',
    unsaved: {
      title: 'Your changes aren’t saved yet',
      detail: 'Free some space on the phone, then retry.',
    },
  },
  crash: { title: 'Something went wrong', body: 'Your places and settings are safe.' },
  notFound: {
    title: 'Nothing on this hook',
    body: 'That link doesn’t lead to a page in Coatcheck.',
    action: 'Go to Home',
  },
} as const;
