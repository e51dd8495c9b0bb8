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
      MeterRemoved:
        'This meter is out of service. Ask your supplier about a new one.',
      AmountOutOfRange: 'This amount was not accepted. Choose another.',
    },
    twice: {
      title: 'A payment is still pending',
      message:
        'The bank has not answered about {{amount}} for this meter. If both go through, both are credited.',
      see: 'See that payment',
      payAgain: 'Pay {{amount}} anyway',
    },
  },
  advice: {
    gasOff: {
      title: 'The gas is off',
      message: 'Pay at least {{least}} to turn it back on.',
    },
    staysOff: {
      title: 'Gas will stay off',
      message:
        '{{amount}} leaves nothing after the {{debt}} owed. Pay at least {{least}} to turn it back on.',
    },
    manyPayments: {
      title: 'Gas will stay off',
      message:
        'It takes {{least}} to turn it back on, which is more than one payment can carry. Pay it in parts.',
    },
    stillOff: 'Less than {{least}} leaves the gas off',
    useAmount: 'Change to {{least}}',
    appliances: {
      title: 'Turn all gas appliances off',
      message: 'The valve can reopen as soon as the balance is above zero.',
      reminder: 'Appliances off before you pay',
    },
    tampered: {
      title: 'Credit will not reopen this valve',
      message:
        'It closed after a tamper alert, and your supplier must check it first. The credit stays on the meter.',
      reminder: 'Paying will not turn the gas on',
    },
    delayed: {
      title: 'Credit may be delayed',
      message:
        'The meter may not answer straight away. Near it, you can add the credit by Bluetooth or on its keypad.',
      reminder: 'The credit may take a while to arrive',
    },
  },
  checkout: {
    title: 'Secure payment',
    page: 'Payment page',
    loading: 'Opening the payment page…',
    noApp: 'That payment app is not on this phone. Choose another way to pay.',
    broken:
      'The payment page stopped working. If you had not paid yet, you still can.',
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
        'The balance is unchanged. If your bank confirms a payment later, the credit still goes to the meter.',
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
    steps: {
      paid: 'Paid {{amount}}',
      issued: 'Token issued',
      onMeter: 'On the meter',
      notAnswering: 'The meter has not answered yet',
      refused: 'The meter refused it',
      DeliveredRemote: 'Delivered over the network · {{at}}',
      DeliveredBle: 'Delivered by Bluetooth · {{at}}',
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
        'The credit is not on the meter yet. Once erased, its token cannot be shown or synced from this phone.',
      refused:
        'This payment has not been put right yet, and you may need its reference.',
      unreported:
        'The credit is on the meter. Keep the receipt until you are online, so this phone can tell your supplier.',
      keep: 'Keep for now',
      erase: 'Erase and close',
    },
  },
} as const;
