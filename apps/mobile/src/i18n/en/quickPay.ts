export const quickPay = {
  meterSerial: 'Meter {{serial}}',
  balance: 'Balance',
  amountFor: '{{amount}} for {{name}}',
  welcome: {
    headline: 'Keep the flame on',
    lead: 'Top up any meter with just its consumer number. No account needed.',
    quickPay: 'Quick Pay',
    signIn: 'Sign in',
    leak: 'Smell gas? Get help now',
    lightTheme: 'Switch to light theme',
    darkTheme: 'Switch to dark theme',
  },
  lookup: {
    title: 'Quick Pay',
    heading: 'Which meter?',
    lead: 'Enter the consumer number from the gas bill or the connection papers.',
    field: 'Consumer number',
    hint: '{{least}} to {{most}} digits',
    clear: 'Clear the number',
    find: 'Find meter',
    continue: 'Continue',
    check:
      'Check the name and the meter’s serial. Credit cannot be moved to another meter.',
    notFound: 'No meter has this number. Check it against the bill.',
    problem: {
      Empty: 'Enter the consumer number.',
      NotDigits: 'Use digits only.',
      TooShort: 'Too short: it has {{least}} to {{most}} digits.',
      TooLong: 'Too long: it has {{least}} to {{most}} digits.',
    },
  },
  amount: {
    title: 'Recharge',
    field: 'Amount',
    hint: '{{least}} to {{most}}',
    presets: 'Usual amounts',
    estimate: 'Estimated gas',
    noEstimate: '–',
    rate: 'Rate per SCM',
    pay: 'Pay',
    payAmount: 'Pay {{amount}}',
    problem: {
      NotANumber: 'Use digits only, such as 500.',
      NotWhole: 'Whole amounts only, with no decimals.',
      BelowMinimum: 'Minimum 100',
      AboveMaximum: 'Maximum 10,000',
    },
    notStarted: 'The payment did not start',
    notCharged: '{{reason}} You have not been charged.',
    refusal: {
      GatewayUnavailable:
        'The payment service is not answering. Try again in a minute.',
      MeterNotFound: 'This meter can no longer be recharged from here.',
      SupplyClosed:
        'This supply has closed. Look the consumer number up again, and check the name.',
      AmountOutOfRange: 'This amount was not accepted. Choose another.',
    },
    debtFirst:
      'The {{debt}} owed is paid first, which leaves about {{gas}} to use.',
    debtOnly: 'All of it goes towards the {{debt}} owed.',
    twice: {
      late: {
        title: 'Your earlier payment went through',
        message:
          'The bank has now confirmed {{amount}} for this meter. A second payment comes on top of it.',
        action: 'See that payment',
      },
      pending: {
        title: 'A payment is still pending',
        message:
          'The bank has not answered about {{amount}} for this meter. If both go through, both are credited.',
        action: 'See that payment',
      },
      waiting: {
        title: 'Credit is already waiting',
        message:
          '{{amount}} is paid and has yet to reach this meter. Paying more will not bring it sooner.',
        action: 'Sync to meter now',
      },
      payAgain: 'Pay {{amount}} anyway',
    },
  },
  checkout: {
    title: 'Secure payment',
    page: 'Payment page',
    loading: 'Opening the payment page…',
    noApp: 'That payment app is not on this phone. Choose another way to pay.',
    broken:
      'The payment page stopped working. If you had not paid yet, you still can.',
    browser: 'Open in browser',
    browserDetail: 'The same payment, if a way to pay is missing here',
    noBrowser: 'No browser could be opened',
    openAgain: 'Open it again',
  },
  result: {
    title: 'Payment',
    close: 'Close receipt',
    status: {
      Created: 'Pending',
      Pending: 'Pending',
      Success: 'Success',
      Failed: 'Failed',
      Cancelled: 'Cancelled',
      Refunded: 'Refunded',
      lapsed: 'Expired',
    },
    checking: {
      title: 'Checking your payment',
      message: 'This takes a moment.',
    },
    pending: {
      title: 'Not confirmed yet',
      message:
        'If you have paid, do not pay again. The credit goes to the meter as soon as the bank confirms, even with this app closed.',
    },
    failed: {
      title: 'No money taken',
      message:
        'The payment was declined. Try again, or choose another way to pay.',
    },
    cancelled: {
      title: 'Payment not completed',
      message:
        'It added nothing to the balance. If your bank confirms it later, the credit still goes to the meter.',
    },
    sending: {
      title: 'Paid, on its way to your meter',
      message: 'This usually takes a few seconds.',
    },
    waiting: {
      title: 'Paid, not yet on your meter',
      message:
        'Your money is safe and we keep trying. To add it now, sync near the meter or key in the token.',
    },
    refused: {
      title: 'Paid, but the meter refused the token',
      message:
        'Your money is safe. Your supplier has this payment on its list to put right.',
    },
    delivered: {
      title: 'Credit is on your meter',
      message: '{{credited}} was added.',
      earlier: '{{credited}} had already been added.',
    },
    void: {
      title: 'Paid, and the meter has since changed',
      message:
        'This token no longer works. Your money is safe, and your supplier moves the credit for you.',
    },
    owed: {
      title: 'Paid, but the supply has closed',
      message: 'It did not go to the meter. Your supplier owes you this money.',
    },
    refunded: {
      title: 'Your money is on its way back',
      message:
        'It goes to the account that paid. Your bank may take a few days to show it.',
    },
    lapsed: {
      title: 'This receipt has expired',
      message:
        'A payment can be followed for a week after it ends. Look the meter up to see its balance now.',
    },
    gone: {
      title: 'This payment has ended',
      message: 'You can find it in the meter’s payment history.',
    },
    newBalance: 'New balance',
    dateAndReference: '{{date}} · {{reference}}',
    cancelUnsent: {
      title: 'Your cancel is waiting to be sent',
      message:
        'It goes as soon as we can be reached. If you had already paid, the credit still goes to the meter.',
    },
    cancelRefused: {
      title: 'This payment cannot be cancelled now',
      message:
        'The bank may be processing it. If no money is taken, it ends by itself.',
    },
    steps: {
      paid: 'Paid {{amount}}',
      issued: 'Token issued',
      onMeter: 'On the meter',
      notAnswering: 'The meter has not answered yet',
      refused: 'The meter refused it',
      Network: 'Delivered over the network · {{at}}',
      Bluetooth: 'Delivered by Bluetooth · {{at}}',
      Unknown: 'Already on the meter',
    },
    token: {
      title: 'Credit token',
      keyIn:
        'Key these 20 digits in at the meter. They work once, and on this meter only.',
      unknown:
        'If this credit never reached the meter, key these digits in. They cannot add it twice.',
      spent: 'Already on the meter: there is no need to key it in.',
    },
    facts: {
      reference: 'Reference',
      amount: 'Amount',
      paid: 'Paid',
      credited: 'Credited',
      toCredit: 'To be credited',
      name: 'For',
      serial: 'Meter',
      date: 'Date',
    },
    rounding: 'Tokens round up. The extra {{extra}} is yours.',
    sync: 'Sync to meter now',
    reopen: 'Open the payment page',
    reopenDetail: 'Only if you have not paid yet',
    cancel: 'Cancel payment',
    share: 'Share receipt',
    shareFailed: 'The receipt could not be shared',
    shareTitle: 'Gas top-up {{reference}}',
    shareLine: '{{label}}: {{value}}',
    complain: 'Raise a complaint',
    complainDetail: 'The payment’s details are filled in for you',
    call: 'Call {{helpline}}',
    callDetail: 'Quote the reference',
    offline: 'No connection. This updates when you are back online.',
    unreachable: 'We cannot check just now, and will keep trying.',
    unsaved:
      'This phone could not save the receipt. Share it or note its reference before you leave the app.',
    keep: {
      title: 'Keep this receipt?',
      pending:
        'The bank has not answered yet. Once erased, this payment cannot be followed from this phone.',
      waiting:
        'The credit is not on the meter yet. Once erased, this phone will need a connection to sync it.',
      refused:
        'This payment has not been put right yet, and you may need its reference.',
      keep: 'Keep for now',
      erase: 'Erase and close',
    },
  },
} as const;
