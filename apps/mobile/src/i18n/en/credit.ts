export const credit = {
  supplier: {
    Untold: {
      title: 'This meter needs the supplier',
      message:
        'Paying will not bring gas until the supplier has seen to it. Ask them first.',
    },
    Tamper: {
      title: 'The meter reported tampering',
      message:
        'For safety, paying will not reopen the valve. Ask your supplier to check the meter.',
    },
    RefusesCredit: {
      title: 'The meter is refusing credit',
      message:
        'It would refuse a new payment too. Ask your supplier to put it right.',
    },
    MeterRemoved: {
      title: 'This meter is out of service',
      message: 'It cannot take credit. Ask your supplier about a new one.',
    },
    SupplyClosed: {
      title: 'This supply has closed',
      message:
        'It cannot be recharged. Your supplier settles its closing balance with you.',
    },
    paid: 'The {{paid}} already paid is safe.',
  },
  waiting: {
    title: '{{waiting}} paid, not yet on your meter',
    enough: 'It will turn the gas back on, so there is no need to pay again.',
    here: 'To add it now, sync beside the meter or key in its token.',
    elsewhere: 'To add it now, sync beside the meter while online.',
    appliances: 'Turn off every gas appliance first.',
    reminder: '{{waiting}} is already paid and waiting',
  },
  pending: {
    title: 'A payment of {{sum}} is not confirmed yet',
    message:
      'If you have paid it, do not pay again. It goes to the meter as soon as the bank confirms.',
  },
  refused: {
    title: 'The meter refused {{sum}}',
    message:
      'Your money is safe. Ask your supplier about it before you pay again.',
  },
  low: {
    title: 'The balance is low',
    message: 'Recharge soon. The valve closes when the balance runs out.',
  },
  gasOff: {
    title: 'The gas is off',
    message: 'Pay at least {{least}} to turn it back on.',
  },
  stillShort: {
    title: 'That will not turn the gas on',
    message:
      '{{debt}} is still owed after it. Pay at least {{least}} more to turn it back on.',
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
  appliances: {
    title: 'Turn all gas appliances off',
    message: 'The valve can reopen as soon as the balance is above zero.',
    reminder: 'Appliances off before you pay',
  },
  delayed: {
    title: 'Credit may be delayed',
    message:
      'The meter may not answer straight away. Near it, you can add the credit by Bluetooth or on its keypad.',
    reminder: 'The credit may take a while to arrive',
  },
  closedInCredit: {
    title: 'The gas is off',
    message:
      'The meter has credit, so a recharge may not reopen the valve. Ask your supplier.',
  },
  silent: {
    title: 'The meter is not reporting',
    message:
      'The balance may be lower than shown. You can read it from beside the meter.',
  },
  remedy: {
    sync: 'Sync now',
    complain: 'Raise a complaint',
    call: 'Call {{helpline}}',
    recharge: 'Recharge {{least}}',
    useAmount: 'Change to {{least}}',
  },
} as const;
