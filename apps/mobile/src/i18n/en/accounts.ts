export const accounts = {
  save: 'Save',
  signIn: {
    heading: 'Sign in',
    lead: 'We will send you a one-time code. If you are new here, that also creates your account.',
    identifier: 'Mobile number or e-mail',
    hint: 'No password needed.',
    invalid:
      'That is not a mobile number or an e-mail address. Check it and try again.',
    sentTo: 'We sent it to {{identifier}}.',
    submit: 'Sign in',
    payInstead: 'Use Quick Pay',
    payInsteadDetail: 'Recharge a meter without signing in',
  },
  code: {
    send: 'Send code',
    heading: 'Enter your code',
    label: '{{digits}}-digit code',
    life: 'A code works for {{minutes}} minutes.',
    incorrect: 'Code incorrect',
    lockedOut: 'Too many wrong codes',
    wait: 'Wait {{time}}, then ask for a new code.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    sentAgain: 'New code sent',
    notSent: 'We could not send the code. Try again in a moment.',
  },
  meter: {
    unnamed: 'Meter {{ending}}',
    balance: 'Balance',
    balanceOf: 'balance {{balance}}',
    serial: 'Serial',
    serialOf: 'serial {{serial}}',
    consumerNumber: 'Consumer number',
    today: 'Used today',
    noReadingToday: 'No reading',
    lastReading: 'Last reading {{age}}',
    waiting: '{{amount}} paid, not yet on your meter',
    status: {
      Active: 'Active',
      LowBalance: 'Low balance',
      ValveClosed: 'Valve closed',
      Tamper: 'Tamper',
      Offline: 'Offline',
    },
  },
  meters: {
    heading: 'Your meters',
    count_one: '{{count}} meter',
    count_other: '{{count}} meters',
    add: 'Add meter',
    empty: 'Add your first meter',
    emptyLead:
      'See its balance, recharge it and follow your gas use. You will need its consumer number.',
    complaints: 'Complaints',
    leak: 'Smell gas?',
  },
  addMeter: {
    heading: 'Find your meter',
    lead: 'To check that it is yours, we will send a code to the mobile number registered for it.',
    sentTo:
      'We sent it to this meter’s registered mobile, which ends in {{ending}}.',
    alreadyLinked: 'Already linked',
    limit: 'Limit of {{most}} meters reached',
    limitNext: 'To add another, first remove one that you no longer need.',
    seeMeters: 'See your meters',
    added: 'Meter added',
  },
  nickname: {
    label: 'Nickname (optional)',
    example: 'Home',
    hint: 'Only you see this name.',
    counter: '{{length}} / {{most}}',
    tooLong: 'Keep it to {{most}} characters.',
  },
  detail: {
    source: {
      live: 'Live',
      lastKnown: 'Last known',
      fromBluetooth: 'Read by Bluetooth',
    },
    refresh: 'Refresh',
    recharge: 'Recharge',
    valve: 'Valve',
    open: 'Open',
    closed: 'Closed',
    lastSync: 'Last sync',
    neverSynced: 'Not yet',
    sync: 'Sync via Bluetooth',
    syncDetail: 'Update the meter from beside it',
    pages: {
      MeterTokens: {
        label: 'Credit tokens',
        detail: 'Where each recharge has reached',
      },
      Usage: { label: 'Usage', detail: 'By day, week and month' },
      Statements: {
        label: 'Statements',
        detail: 'Invoices and payment history',
      },
      Plan: { label: 'Plan', detail: 'Your rate and benefits' },
    },
    rename: 'Rename',
    renameTitle: 'Rename meter',
    renamed: 'Name saved',
    remove: 'Remove',
    removeQuestion: 'Remove {{name}}?',
    removeMeaning:
      'It leaves your account only. Its gas, balance and any credit on the way are not affected, and you can add it again with a code.',
    removeConfirm: 'Remove meter',
    removed: 'Meter removed',
  },
  advice: {
    gasOff: 'Your gas is off',
    rechargeToReopen:
      'Recharge at least {{least}} to reopen the valve. Turn off every gas appliance first.',
    reopensWithCredit:
      'The valve reopens when your credit reaches the meter. Turn off every gas appliance first.',
    closedInCredit:
      'The meter has credit, so a recharge may not reopen the valve.',
    tamper: 'The meter reported tampering',
    tamperNext:
      'For safety, a recharge will not reopen the valve. The meter needs to be checked.',
    silent: 'The meter is not reporting',
    silentNext:
      'The balance may be lower than shown. You can read it from beside the meter.',
    low: 'Below {{threshold}}',
    lowNext: 'Recharge soon. The valve closes when the balance runs out.',
    creditDelayed:
      'The meter is out of touch with our network. Your phone can carry the credit to it.',
    creditTravelling:
      'We are sending it now. If it does not arrive, your phone can carry it to the meter.',
    creditElsewhere:
      'Its token shows where it is, and what to do if the meter refused it.',
    remedy: {
      sync: 'Sync now',
      complain: 'Raise a complaint',
      tokens: 'See the token',
    },
  },
  settings: {
    title: 'Settings',
    yourAccount: 'Your account',
    notifications: 'Notifications',
    notificationsDetail: 'In the app, and by SMS or e-mail',
    notificationsOff:
      'You will get no low-balance warnings or complaint updates, here or by SMS or e-mail. A meter’s registered mobile still hears about its money, and when the gas goes off or comes back.',
    notSaved: 'Not saved',
    blocked:
      'This phone is blocking our notifications. Low-balance warnings still reach you by SMS or e-mail.',
    openPhoneSettings: 'Open phone settings',
    threshold: 'Low-balance threshold',
    planThreshold: 'Set by each meter’s plan',
    below: 'Warn me below {{amount}}',
    thresholdField: 'Warn me below',
    thresholdHint: 'This applies to all your meters.',
    thresholdInvalid: 'Enter a whole amount, up to {{most}}.',
    thresholdSaved: 'Threshold saved',
    followPlan: 'Use the plan’s threshold',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    signOut: 'Sign out',
    signOutQuestion: 'Sign out of this phone?',
    signOutMeaning:
      'Your meters stay in your account. What this phone has saved for offline use is erased.',
    creditWaiting:
      'Paid credit has not reached a meter yet. We will keep sending it, but this phone will no longer be able to carry it by Bluetooth.',
    delete: 'Delete account',
    deleteQuestion: 'Delete your account?',
    deleteMeaning:
      'This removes your account, its list of meters and its settings, and cannot be undone. Your gas and balance are not affected. Payments, statements and complaints stay with your supplier.',
    deleteConfirm: 'Delete my account',
    deleted: 'Account deleted',
    version: 'Version {{version}}',
  },
  daysLeft: {
    underADay: 'Less than a day left',
    about_one: 'About {{count}} day left',
    about_other: 'About {{count}} days left',
    overAYear: 'More than a year left',
  },
  notices: {
    channel: 'Balance, credit and complaints',
    yourMeter: 'Your meter',
    asToast: '{{title}}. {{body}}',
    LowBalance: {
      title: 'Your gas balance is low',
      body: '{{name}} is down to {{figure}}.',
    },
    GasOff: { title: 'Your gas is off', body: '{{name}} is at {{figure}}.' },
    GasOn: {
      title: 'Your gas is back on',
      body: '{{name}} has gas again. Check that no burner was left open.',
    },
    sentence: '{{words}}.',
    nextStep: {
      PaySoon: 'Recharge to keep your gas on.',
      Pay: 'Recharge at least {{least}} to restore it.',
      DeliverCredit:
        'Your recharge is waiting. Sync by Bluetooth or key in its token.',
      ClaimRefused:
        'The meter refused credit that was paid for. Contact your supplier.',
      AskSupplier: 'Paying will not help. Contact your supplier.',
    },
    CreditArrived: {
      title: 'Credit arrived',
      body: '{{name}} has been credited with {{figure}}.',
    },
    PaymentConfirmedLate: {
      title: 'A payment went through after all',
      body: '{{name}} gets the credit for {{figure}}. There is no need to pay again.',
    },
    ComplaintChanged: {
      title: 'Update on complaint {{reference}}',
      body: 'Status: {{status}}',
    },
  },
} as const;
