export const bluetooth = {
  title: 'Bluetooth sync',
  meterSerial: 'Meter {{serial}}',
  start: 'Start sync',
  retryIn: 'Try again in {{seconds}} s',
  openSettings: 'Open settings',
  settingsFailed: 'Open your phone’s Settings from the home screen',
  intro: {
    carry: {
      title: 'Add {{credit}} to your meter',
      message:
        'Bluetooth carries the credit straight to the meter. Stand next to it, and allow Bluetooth if your phone asks.',
    },
    read: {
      title: 'Read your meter',
      message:
        'Bluetooth gets the balance straight from the meter, with no internet. Stand next to it, and allow Bluetooth if your phone asks.',
    },
    offline:
      'No connection. This phone needs one to collect credit that someone else has paid for.',
  },
  appliances: {
    title: 'Turn all gas appliances off first',
    message:
      'If the gas is off, it can come back on the moment any credit arrives.',
  },
  step: {
    Preparing: 'Starting Bluetooth',
    Finding: 'Finding your meter',
    Connecting: 'Connecting',
    Sending: 'Sending token {{position}} of {{total}}',
    Reading: 'Reading the meter',
    token: 'Token {{position}} of {{total}}',
    outcome: '{{amount}} · {{words}}',
    stayClose: 'Stay close, and keep this screen open.',
  },
  delivery: {
    added: 'Added to the meter',
    alreadyThere: 'Already on the meter',
    waiting: 'Not added yet',
  },
  refusal: {
    Old: 'Refused as too old',
    KeyExpired: 'Refused: the meter’s key has expired',
    NotAuthentic: 'Refused as not valid for this meter',
    Unsupported: 'Refused: the meter cannot use this kind of token',
  },
  result: {
    title: 'Meter updated',
    added: '{{added}} was added.',
    refused_one: 'The meter refused 1 token.',
    refused_other: 'The meter refused {{count}} tokens.',
    alreadyThere: 'Your credit is on the meter. It had arrived already.',
    onlyRead: 'No credit was waiting on this phone.',
    newRate: 'Gas now costs {{rate}} per SCM.',
    corrected: 'The balance includes a correction from your supplier.',
    refusedTitle: 'The meter refused the credit',
    nothingAdded: 'Your money is safe, and your supplier can put it right.',
    balance: 'Balance',
    valveOpen: 'Valve open',
    valveClosed: 'Valve closed',
    lowBattery: 'The meter’s battery is low. Please tell your supplier.',
    readingLog:
      'Now reading each day’s use. Stay close for a moment if you can.',
    confirmed: 'Your supplier has this update.',
    unsent:
      'Saved on this phone. It goes to your supplier as soon as there is a connection.',
  },
  keypad: {
    title: 'Or use the meter’s keypad',
    later: 'For the keypad, later',
    how_one:
      'Key in these 20 digits. A token counts once, however often you try it.',
    how_other:
      'Key these in one at a time, in this order. A token counts once, however often you try it.',
    which: 'Token {{position}} of {{total}} · {{amount}}',
  },
  problem: {
    BluetoothDenied: {
      title: 'Bluetooth permission is needed',
      message:
        'The app uses Bluetooth only to carry credit to your meter and read its balance. In settings, allow Bluetooth or Nearby devices.',
    },
    LocationDenied: {
      title: 'Location permission is needed',
      message:
        'This version of Android finds Bluetooth devices only with it. The app never reads or keeps your location.',
    },
    RadioOff: {
      title: 'Bluetooth is off',
      message: 'Turn it on, then try again. It can be on in airplane mode.',
    },
    LocationOff: {
      title: 'Location is off',
      message:
        'This version of Android finds Bluetooth devices only while Location is on. You can turn it off again afterwards.',
    },
    NoBluetooth: {
      title: 'This phone cannot sync',
      message:
        'It lacks the kind of Bluetooth that the meter uses. The meter’s own keypad and display still work.',
    },
    RadioNotReady: {
      title: 'Bluetooth did not start',
      message:
        'Answer any prompt from your phone, or turn Bluetooth off and on. Then try again.',
    },
    ScanThrottled: {
      title: 'Your phone needs a short pause',
      message:
        'It allows only a few Bluetooth searches in half a minute. If this comes back, turn Bluetooth off and on.',
    },
    NotFound: {
      title: 'Meter not found',
      message:
        'Stand within two metres of meter {{serial}}, and open its cabinet if it has one. It may not show while another phone is syncing.',
    },
    OutOfRange: {
      title: 'The meter went out of range',
      message:
        'Move closer and try again. No credit is lost, and none is added twice.',
    },
    Busy: {
      title: 'The meter is busy',
      message:
        'Another phone may be connected to it. Wait a moment, then try again.',
    },
    NoAnswer: {
      title: 'The meter did not answer',
      message:
        'It connected, then took too long. Try again: no credit is lost, and none is added twice.',
    },
    UnsupportedMeter: {
      title: 'The app cannot talk to this meter',
      message:
        'Check for an app update. The meter’s own keypad and display still work.',
    },
    LockedOut: {
      title: 'The meter is locked for now',
      message:
        'Too many wrong tokens were entered. It takes none, even by keypad, until it unlocks itself: 22 minutes at most.',
    },
    Overflow: {
      title: 'The meter is full',
      message:
        'It cannot hold more credit yet. Your token stays valid, so add it after you have used some gas.',
    },
    Cancelled: {
      title: 'Sync cancelled',
      message:
        'Start again whenever you like. No credit is lost, and none is added twice.',
    },
    SupplyClosed: {
      title: 'This supply has closed',
      message:
        'Its meter takes no more of your credit. Your supplier owes you any that had not reached it.',
    },
    MeterReplaced: {
      title: 'This meter has been replaced',
      message:
        'Meter {{serial}} is off the wall, and its credit goes to the new one. Go back, and start the sync again from there.',
    },
    Interrupted: {
      title: 'The sync stopped when you left',
      message:
        'Try again, and keep the app open until it ends. No credit is lost, and none is added twice.',
    },
    NotCollected: {
      title: 'Find a signal to collect the credit',
      message:
        'The meter was read, but the credit is not on it yet. Go where this phone has a connection, then come back and try again.',
    },
    JustCollected: {
      title: 'This phone now has the credit',
      message: 'Stand next to the meter and try again. It needs no signal.',
    },
    Unconfirmed: {
      title: 'We could not confirm this sync',
      message:
        'Your supplier could not verify the answer. Check that you are beside meter {{serial}}, and try again. Your credit is safe.',
    },
  },
  tokens: {
    title: 'Credit tokens',
    sync: 'Sync to meter now',
    complain: 'Raise a complaint',
    reference: 'Reference {{reference}}',
    onlyHeld: 'Only the tokens that this phone carries are shown.',
    empty: {
      title: 'No tokens yet',
      message:
        'Each recharge makes a token that carries its credit to the meter. You can follow it here.',
    },
    Waiting: {
      tag: 'Waiting',
      story:
        'Paid, not yet on your meter. Sync beside it, or key in the digits.',
    },
    Unconfirmed: {
      tag: 'On the meter',
      story:
        'The meter confirmed {{credited}} by Bluetooth on {{at}}. Your supplier hears of it when this phone is online.',
    },
    RefusedHere: {
      tag: 'Refused',
      story:
        'The meter refused this token. Your money is safe, and your supplier hears of it when this phone is online.',
    },
    Network: {
      tag: 'Delivered',
      story: '{{credited}} added over the network on {{at}}.',
    },
    Bluetooth: {
      tag: 'Delivered',
      story: '{{credited}} added by Bluetooth on {{at}}.',
    },
    Unknown: {
      tag: 'Delivered',
      story: 'Already on the meter: {{credited}} was added.',
    },
    Void: {
      tag: 'No longer works',
      story:
        'The meter has changed since this was paid. Your money is safe, and your supplier moves the credit for you.',
    },
    Refused: {
      tag: 'Refused',
      story:
        'The meter refused this token. Your money is safe, and your supplier has it on its list to put right.',
    },
    Refunded: {
      tag: 'Refunded',
      story:
        'This credit could not reach the meter, so the payment was returned.',
    },
  },
} as const;
